import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from './CodeForm';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { colors } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useApiRequest } from '../../hooks/useApiRequest';

/** Replaces a code that expired while the application was being filled in. */
export function NewCodeSheet({ email, onSubmit, onClose }) {
  const { t } = useTranslation('auth');
  const { apiClient } = useServices();
  const [isSent, setIsSent] = useState(false);
  const { sendRequest, isPending, errorMessage } = useApiRequest();

  function requestCode() {
    sendRequest(async () => {
      await apiClient.requestCode(email);
      setIsSent(true);
    });
  }

  return (
    <BottomSheet title={t(isSent ? 'code.title' : 'apply.codeExpiredTitle')} onClose={onClose}>
      <AppText color={colors.textSecondary}>
        {t(isSent ? 'code.sentTo' : 'apply.codeExpiredMessage', { email })}
      </AppText>
      {errorMessage && <Notice message={errorMessage} />}
      {isSent ? (
        <CodeForm email={email} submitLabel={t('apply.submit')} onSubmit={onSubmit} />
      ) : (
        <Button label={t('code.resend')} isLoading={isPending} onPress={requestCode} />
      )}
    </BottomSheet>
  );
}
