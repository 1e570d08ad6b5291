import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { CODE_LENGTH } from '../../domain/accountInput';
import { useApiRequest } from '../../hooks/useApiRequest';

export function CodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { apiClient } = useServices();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const { sendRequest, isPending, error, errorMessage, clearError } = useApiRequest();
  const isWrongCode = error?.code === 'invalid_code';

  async function verifyCode(completeCode) {
    try {
      signIn(await apiClient.verifyCode(email, completeCode));
    } catch (verifyError) {
      if (verifyError.code !== 'account_not_found') throw verifyError;
      navigation.replace('Apply', { email, code: completeCode });
    }
  }

  function handleChangeCode(nextCode) {
    // A character that is not a digit must not spend another attempt on the same code.
    if (nextCode === code) return;
    setCode(nextCode);
    setIsIncomplete(false);
    setIsResent(false);
    clearError();
    if (nextCode.length === CODE_LENGTH) sendRequest(() => verifyCode(nextCode));
  }

  function handleSubmit() {
    if (code.length === CODE_LENGTH) sendRequest(() => verifyCode(code));
    else setIsIncomplete(true);
  }

  function handleResent() {
    handleChangeCode('');
    setIsResent(true);
  }

  return (
    <SignInLayout
      title={t('code.title')}
      subtitle={<Recipient email={email} onChangePress={() => navigation.goBack()} />}
    >
      <CodeField
        code={code}
        error={(isIncomplete && t('code.incomplete')) || (isWrongCode && errorMessage)}
        onChangeCode={handleChangeCode}
        onSubmitEditing={handleSubmit}
      />
      {error && !isWrongCode && <Notice message={errorMessage} />}
      {isResent && <Notice message={t('code.resent')} tone="success" Icon={MailCheck} />}
      <View style={styles.actions}>
        <Button label={t('code.submit')} isLoading={isPending} onPress={handleSubmit} />
        <ResendCodeButton email={email} onSent={handleResent} />
      </View>
    </SignInLayout>
  );
}

function Recipient({ email, onChangePress }) {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.recipient}>
      <AppText variant="small" color={colors.textSecondary} style={styles.recipientText}>
        {t('code.sentTo', { email })}
      </AppText>
      <Pressable
        role="button"
        aria-label={t('code.changeLabel')}
        onPress={onChangePress}
        style={({ pressed }) => [styles.changeButton, pressed && styles.pressed]}
      >
        <AppText variant="small" weight="bold" color={colors.brandDark}>
          {t('code.change')}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginBottom: -spacing.md },
  recipient: { flexDirection: 'row', alignItems: 'center' },
  recipientText: { flexShrink: 1 },
  // The negative margins keep the touch target from adding to the line's height.
  changeButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.brandTint },
});
