import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { colors, sizes, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useApiRequest } from '../../hooks/useApiRequest';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mounting, then offers to mail `email` a new code. */
export function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation('auth');
  const { apiClient } = useServices();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { sendRequest, isPending, errorMessage } = useApiRequest();

  function resendCode() {
    sendRequest(async () => {
      await apiClient.requestCode(email);
      restartCountdown();
      onSent();
    });
  }

  return (
    <View style={styles.container}>
      {errorMessage && <Notice message={errorMessage} />}
      {remainingSeconds > 0 ? (
        <AppText variant="small" color={colors.textSecondary} isCentered isTabular>
          {t('code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
        </AppText>
      ) : (
        <Button
          label={t('code.resend')}
          variant="text"
          isLoading={isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}

function useCountdown(durationSeconds) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    // Ticks are not counted: timers are suspended while the user is in the mail app.
    const endTime = Date.now() + durationSeconds * 1000;
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.round((endTime - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.sm },
});
