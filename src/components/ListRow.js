import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { SingleTapPressable } from './DoubleTapGuard';
import { colors, sizes, spacing } from '../constants/theme';

/** A card of rows, with a divider between each two. */
export function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A row of a ListCard. With `onPress` it is a button that ends in a chevron, or in `trailing`. */
export function ListRow({ Icon, label, description, value, trailing, onPress, ...pressableProps }) {
  const content = (
    <>
      {Icon && <Icon size={22} color={colors.textSecondary} />}
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {description && (
          <AppText variant="small" color={colors.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color={colors.textSecondary} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.textMuted} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <SingleTapPressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </SingleTapPressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.background },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.border },
  labels: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
