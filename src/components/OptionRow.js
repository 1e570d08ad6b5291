import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SingleTapPressable } from './DoubleTapGuard';
import { colors, radii, sizes, spacing } from '../constants/theme';

/** One choice in a sheet. `role` is 'radio' or 'checkbox'. */
export function OptionRow({ role = 'radio', label, isSelected, onPress }) {
  return (
    <SingleTapPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => getOptionRowStyle({ isSelected, isPressed: pressed })}
    >
      <AppText
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? colors.brandDark : colors.text}
        style={styles.label}
      >
        {label}
      </AppText>
      {isSelected && <Check size={20} color={colors.brandDark} />}
    </SingleTapPressable>
  );
}

/** The style of an OptionRow, or of a button that looks like one. */
export function getOptionRowStyle({ isSelected = false, isPressed }) {
  return [styles.row, isSelected && styles.selected, isPressed && styles.pressed];
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.brandTint },
  pressed: { backgroundColor: colors.border },
  label: { flex: 1 },
});
