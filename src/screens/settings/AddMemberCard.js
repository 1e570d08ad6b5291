import MailCheck from 'lucide-react-native/icons/mail-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField } from '../../components/EmailField';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { parseEmail } from '../../domain/accountInput';
import { useApiRequest } from '../../hooks/useApiRequest';

export function AddMemberCard({ members, onAdded }) {
  const { t } = useTranslation('settings');
  const { memberApiClient } = useSession();
  const { showToast } = useToast();
  const [emailText, setEmailText] = useState('');
  const [inputError, setInputError] = useState(null);
  const { sendRequest, isPending, errorMessage, clearError } = useApiRequest();

  function handleChangeText(text) {
    setEmailText(text);
    setInputError(null);
    clearError();
  }

  async function addMember(email) {
    onAdded(await memberApiClient.addMember(email));
    setEmailText('');
    Keyboard.dismiss();
    showToast({ message: t('team.added', { email }), Icon: MailCheck });
  }

  function handleSubmit() {
    const { email, error } = parseEmail(emailText);
    if (error) {
      setInputError(t(`auth:email.${error}`));
    } else if (members.some((member) => member.email === email)) {
      setInputError(t('team.alreadyMember'));
    } else {
      sendRequest(() => addMember(email));
    }
  }

  return (
    <Card title={t('team.addTitle')}>
      <View style={styles.form}>
        <AppText variant="small" color={colors.textSecondary}>
          {t('team.addDescription')}
        </AppText>
        <EmailField
          label={t('team.emailLabel')}
          value={emailText}
          error={inputError ?? errorMessage}
          autoComplete="off"
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
        />
        <Button
          label={t('team.add')}
          Icon={UserRoundPlus}
          isLoading={isPending}
          onPress={handleSubmit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
