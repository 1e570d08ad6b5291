import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from './SignInLayout';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { Notice } from '../../components/Notice';
import { colors } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { parseEmail } from '../../domain/accountInput';
import { useApiRequest } from '../../hooks/useApiRequest';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { apiClient } = useServices();
  const { expiredEmail } = useSession();
  const [emailText, setEmailText] = useState(expiredEmail ?? '');
  const [emailError, setEmailError] = useState();
  const { sendRequest, isPending, errorMessage, clearError } = useApiRequest();

  function handleChangeText(text) {
    setEmailText(text);
    setEmailError(undefined);
    clearError();
  }

  function requestCode() {
    const { email, error } = parseEmail(emailText);
    setEmailError(error);
    if (error) return;
    sendRequest(async () => {
      await apiClient.requestCode(email);
      navigation.navigate('Code', { email });
    });
  }

  return (
    <SignInLayout
      title={t('signIn.title')}
      subtitle={
        <AppText variant="small" color={colors.textSecondary}>
          {t('signIn.description')}
        </AppText>
      }
    >
      {emailText === expiredEmail && (
        <Notice message={t('signIn.expired')} tone="info" Icon={Info} />
      )}
      <EmailField
        label={t('signIn.emailLabel')}
        value={emailText}
        error={emailError && t(`email.${emailError}`)}
        autoComplete="email"
        onChangeText={handleChangeText}
        onSubmitEditing={requestCode}
      />
      {errorMessage && <Notice message={errorMessage} />}
      <Button label={t('signIn.sendCode')} isLoading={isPending} onPress={requestCode} />
    </SignInLayout>
  );
}
