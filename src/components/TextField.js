import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FormField, getControlStyle } from './FormField';
import { colors, spacing, typography } from '../constants/theme';

/** A labelled text input. `prefix` is an element before the text. Other props go to TextInput. */
export function TextField({
  label,
  hint,
  error,
  prefix,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <View style={getControlStyle({ isFocused, hasError: Boolean(error) })}>
        {prefix}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
