import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** Puts `label` above a control, and `error`, or else `hint`, below it. */
export function FormField({ label, hint, error, style, children, ...viewProps }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]} {...viewProps}>
      {label && (
        <AppText variant="small" weight="medium" color={colors.charcoalLight}>
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" variant="small" color={colors.brandDark}>
          {error}
        </AppText>
      )}
      {!error && hint && (
        <AppText variant="small" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The outline of a text field, or of a control that looks like one. */
export function getControlStyle({ isFocused = false, hasError = false }) {
  return [styles.control, (isFocused || hasError) && styles.emphasized, hasError && styles.invalid];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  // The padding shrinks by as much as the border grows, so the text does not move.
  emphasized: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.charcoal },
  invalid: { borderColor: colors.brand },
});
