import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from './IconButton';
import { colors, radii, sizes, spacing, typography } from '../constants/theme';

/** `label` is also the placeholder. Set `isOutlined` on a white background. */
export function SearchField({
  label,
  value,
  onChangeText,
  isOutlined = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, isOutlined && styles.outlined, style]}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          Icon={X}
          size={18}
          color={colors.textMuted}
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  outlined: {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.cardMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
