import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FormField, getControlStyle } from '../../components/FormField';
import { colors, spacing } from '../../constants/theme';
import { CODE_LENGTH, parseCode } from '../../domain/accountInput';

/**
 * A box for each digit, drawn over one input, so that autofill and paste fill them all. The boxes
 * cover the caret: `caretHidden` would also remove Android's Paste menu.
 */
export function CodeField({ code, error, onChangeCode, onSubmitEditing }) {
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(code.length, CODE_LENGTH - 1);

  return (
    <FormField error={error}>
      <View>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={(text) => onChangeCode(parseCode(text, code))}
          onSubmitEditing={onSubmitEditing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={code[index]}
              isFocused={isFocused && index === caretIndex}
              hasError={Boolean(error)}
            />
          ))}
        </View>
      </View>
    </FormField>
  );
}

function DigitBox({ digit, isFocused, hasError }) {
  return (
    <View style={[getControlStyle({ isFocused, hasError }), styles.box]}>
      <AppText variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: {
    flexDirection: 'row',
    gap: spacing.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  box: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
});
