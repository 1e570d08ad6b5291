import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';

/** The frame of the screens that a signed-in member sees in place of the tabs. */
export function AccountStatusLayout({ Icon, tone, title, message, actions, children }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('appName')} leading={<Logo size={30} />} />}>
      <EmptyState Icon={Icon} tone={tone} title={title} message={message} style={styles.summary} />
      {children}
      <View style={styles.actions}>{actions}</View>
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
  actions: { gap: spacing.sm, marginTop: 'auto' },
});
