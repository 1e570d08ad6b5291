import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountStatusLayout } from './AccountStatusLayout';
import { BusinessStatusActions } from './BusinessStatusActions';
import { AppText } from '../../components/AppText';
import { ListCard, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useStockState } from '../../context/StockContext';
import { countWaitingChanges } from '../../domain/syncSummary';
import { useContactSupport } from '../../hooks/useContactSupport';

const STATUS_ICONS = { rejected: CircleX, suspended: CirclePause };

export function BusinessInactiveScreen() {
  const { t } = useTranslation('auth');
  const { name, status, supportEmail } = useSession().session.business;
  const unsentCount = useStockState(countWaitingChanges);
  const contactSupport = useContactSupport();

  return (
    <AccountStatusLayout
      Icon={STATUS_ICONS[status]}
      tone="brand"
      title={t(`${status}.title`)}
      message={t(`${status}.description`, { name })}
      actions={<BusinessStatusActions />}
    >
      <ListCard>
        <AppText variant="small" color={colors.textSecondary} style={styles.supportNote}>
          {t(`${status}.supportNote`)}
        </AppText>
        <ListRow
          Icon={Mail}
          label={t('settings:support.label')}
          description={supportEmail}
          onPress={contactSupport}
        />
      </ListCard>
      {unsentCount > 0 && (
        <Notice
          message={t('inactive.unsent', { count: unsentCount })}
          tone="info"
          Icon={CloudUpload}
        />
      )}
    </AccountStatusLayout>
  );
}

const styles = StyleSheet.create({
  supportNote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
