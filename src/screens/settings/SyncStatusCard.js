import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { SYNC_STATUS_APPEARANCES } from '../../components/notices/syncStatusAppearances';
import { colors, spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { getSyncStatus } from '../../domain/syncSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

export function SyncStatusCard() {
  const { t } = useTranslation('sync');
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const status = useStockState(getSyncStatus);
  const lastSyncedAt = useStockState((state) => state.lastSyncedAt);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge {...SYNC_STATUS_APPEARANCES[status]} size={56} />
        <View accessible role="status" style={styles.fill}>
          <AppText variant="subheading">{t(`status.${status}`)}</AppText>
          <AppText variant="small" color={colors.textSecondary}>
            {t(`statusDetail.${status}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.lastSync}>
        <Clock size={16} color={colors.textSecondary} />
        <AppText variant="small" color={colors.textSecondary} style={styles.fill}>
          {lastSyncedAt === null
            ? t('neverSynced')
            : t('lastSynced', { time: formatRecentTime(lastSyncedAt, now) })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { gap: spacing.md, marginBottom: spacing.sm, paddingBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lastSync: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
});
