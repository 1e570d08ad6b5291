import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../constants/theme';

/** The frame of the screens that a signed-in member sees in place of the tabs. */
export function AccountStatusLayout({ Icon, tone, title, message, footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('appName')} leading={<Logo size={30} />} />}
      footer={footer}
      footerStyle={styles.footer}
    >
      <EmptyState Icon={Icon} tone={tone} title={title} message={message} style={styles.summary} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 0,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  footer: { borderTopWidth: 0, backgroundColor: colors.background },
});
