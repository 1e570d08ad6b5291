import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { CODE_LENGTH } from '../../domain/accountInput';
import { useApiRequest } from '../../hooks/useApiRequest';

/** Takes the code just mailed to `email`. Calls the async `onSubmit(code)` on its last digit. */
export function CodeForm({ email, submitLabel, onSubmit }) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const { sendRequest, isPending, error, errorMessage, clearError } = useApiRequest();
  const isWrongCode = error?.code === 'invalid_code';

  function handleChangeCode(nextCode) {
    // A character that is not a digit must not spend another attempt on the same code.
    if (nextCode === code) return;
    setCode(nextCode);
    setIsIncomplete(false);
    setIsResent(false);
    clearError();
    if (nextCode.length === CODE_LENGTH) sendRequest(() => onSubmit(nextCode));
  }

  function handleSubmit() {
    if (code.length === CODE_LENGTH) sendRequest(() => onSubmit(code));
    else setIsIncomplete(true);
  }

  function handleResent() {
    handleChangeCode('');
    setIsResent(true);
  }

  return (
    <>
      <CodeField
        code={code}
        error={(isIncomplete && t('code.incomplete')) || (isWrongCode && errorMessage)}
        onChangeCode={handleChangeCode}
        onSubmitEditing={handleSubmit}
      />
      {error && !isWrongCode && <Notice message={errorMessage} />}
      {isResent && <Notice message={t('code.resent')} tone="success" Icon={MailCheck} />}
      <View style={styles.actions}>
        <Button label={submitLabel} isLoading={isPending} onPress={handleSubmit} />
        <ResendCodeButton email={email} onSent={handleResent} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginBottom: -spacing.md },
});
