import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FormField, getControlStyle } from '../../../components/FormField';
import { colors, spacing } from '../../../constants/theme';

/** A field that shows `valueText` and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder,
  hint,
  error,
  Icon = ChevronDown,
  onPress,
}) {
  const { t } = useTranslation('itemForm');
  const text = valueText || (placeholder ?? t('select.placeholder'));

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FormField label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={t('select.label', { label, value: text })}
        onPress={openPicker}
        style={({ pressed }) => [
          getControlStyle({ hasError: Boolean(error) }),
          styles.control,
          pressed && styles.pressed,
        ]}
      >
        <AppText color={valueText ? colors.text : colors.textMuted} style={styles.value}>
          {text}
        </AppText>
        <Icon size={20} color={colors.textMuted} />
      </Pressable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs, paddingRight: 10 },
  value: { flex: 1, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.background },
});
