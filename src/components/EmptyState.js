import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, spacing, tones } from '../constants/theme';

/** Explains a screen that has no content to show. `children` are its actions. */
export function EmptyState({ Icon, tone = 'brand', title, message, style, children }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon size={40} color={color} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  iconCircle: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
