import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CodeForm } from './CodeForm';
import { SignInLayout } from './SignInLayout';
import { AppText } from '../../components/AppText';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

export function CodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { apiClient } = useServices();
  const { signIn } = useSession();

  async function verifyCode(code) {
    try {
      signIn(await apiClient.verifyCode(email, code));
    } catch (error) {
      if (error.code !== 'account_not_found') throw error;
      navigation.replace('Apply', { email, code });
    }
  }

  return (
    <SignInLayout
      title={t('code.title')}
      subtitle={<Recipient email={email} onChangePress={() => navigation.goBack()} />}
    >
      <CodeForm email={email} submitLabel={t('code.submit')} onSubmit={verifyCode} />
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
