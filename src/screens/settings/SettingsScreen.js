import BuildingComplex from 'lucide-react-native/icons/building-complex';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Percent from 'lucide-react-native/icons/percent';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMembers } from './useMembers';
import { useRequestErrorToast } from './useRequestErrorToast';
import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListCard, ListRow } from '../../components/ListRow';
import { SyncBanner } from '../../components/notices/SyncBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useStockState } from '../../context/StockContext';
import { useToast } from '../../context/ToastContext';
import { getSyncStatus } from '../../domain/syncSummary';
import { useApiRequest } from '../../hooks/useApiRequest';
import { useContactSupport } from '../../hooks/useContactSupport';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useSignOut } from '../../hooks/useSignOut';
import { LANGUAGE_NAMES } from '../../i18n/i18n';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatters();
  const { business } = useSession().session;
  const { language } = useLanguage();
  const { members } = useMembers();
  const syncStatus = useStockState(getSyncStatus);
  const contactSupport = useContactSupport();
  const signOut = useSignOut();

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('common:tabs.settings')} />
          <SyncBanner />
        </>
      }
    >
      <AccountCard />
      <ListCard>
        <ListRow
          Icon={Percent}
          label={t('margin')}
          value={`${formatNumber(business.marginPct)}%`}
          trailing={<Lock size={18} color={colors.textMuted} />}
        />
        <ListRow
          Icon={Users}
          label={t('team.title')}
          value={members?.length}
          onPress={() => navigation.navigate('Team')}
        />
        <ExportRow />
      </ListCard>
      <ListCard>
        <ListRow
          Icon={Languages}
          label={t('language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          Icon={RefreshCw}
          label={t('sync:title')}
          value={t(`sync:status.${syncStatus}`)}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow Icon={LifeBuoy} label={t('support.label')} onPress={contactSupport} />
      </ListCard>
      <Button label={t('signOut.label')} variant="destructive" Icon={LogOut} onPress={signOut} />
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('version', { version: appConfig.expo.version })}
      </AppText>
    </Screen>
  );
}

function AccountCard() {
  const { t } = useTranslation('settings');
  const { member, business } = useSession().session;
  return (
    <Card style={styles.account}>
      <IconBadge Icon={BuildingComplex} tone="brand" size={56} />
      <View style={styles.accountTexts}>
        <AppText variant="subheading">{business.name}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {`${member.email} · ${t(`roles.${member.role}`)}`}
        </AppText>
      </View>
    </Card>
  );
}

function ExportRow() {
  const { t } = useTranslation('settings');
  const { session, memberApiClient } = useSession();
  const { showToast } = useToast();
  const showRequestError = useRequestErrorToast();
  const { sendRequest, isPending } = useApiRequest();

  async function requestExport() {
    await memberApiClient.requestExport();
    showToast({ message: t('export.sent', { email: session.member.email }), Icon: MailCheck });
  }

  return (
    <ListRow
      Icon={FileSpreadsheet}
      label={t('export.label')}
      aria-busy={isPending}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.brand} /> : undefined}
      onPress={() => sendRequest(() => requestExport().catch(showRequestError))}
    />
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  accountTexts: { flex: 1 },
});
