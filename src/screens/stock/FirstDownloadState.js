import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors, spacing } from '../../constants/theme';
import { useStockState, useSyncEngine } from '../../context/StockContext';
import { isSyncBlocked } from '../../domain/syncSummary';

/** The progress of the first download above a skeleton (`children`), or its failure. */
export function FirstDownloadState({ children }) {
  const { t } = useTranslation('stock');
  const syncEngine = useSyncEngine();
  const itemCount = useStockState((state) => state.items.length);
  const isSyncing = useStockState((state) => state.isSyncing);
  const hasFailed = useStockState(isSyncBlocked);

  if (hasFailed) {
    return (
      <EmptyState
        Icon={CloudOff}
        tone="warning"
        title={t('download.failedTitle')}
        message={t('download.failedMessage')}
      >
        <Button
          label={t('common:actions.tryAgain')}
          variant="secondary"
          isLoading={isSyncing}
          onPress={() => syncEngine.syncNow()}
          style={styles.retryButton}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <View accessible role="status" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <AppText variant="small" weight="medium" style={styles.title}>
          {t('download.title')}
        </AppText>
        {itemCount > 0 && (
          <AppText variant="small" color={colors.textSecondary} isTabular>
            {t('download.itemCount', { count: itemCount })}
          </AppText>
        )}
      </View>
      <View style={styles.skeleton}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: 'center', paddingHorizontal: spacing.xxl },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  skeleton: { height: 0, flexGrow: 1, gap: spacing.sm, overflow: 'hidden' },
});
