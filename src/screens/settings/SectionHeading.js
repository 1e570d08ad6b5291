import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** The heading of a list of `count` rows. `children` stand at the end of its line. */
export function SectionHeading({ title, count, style, children }) {
  const { formatNumber } = useFormatters();
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.count}>
        {formatNumber(count)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  count: { flexGrow: 1 },
});
