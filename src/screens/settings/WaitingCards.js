import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncEntryCard } from './SyncEntryCard';
import { useOperationDescription } from './useOperationDescription';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { sizes, spacing } from '../../constants/theme';
import { useStockState, useSyncEngine } from '../../context/StockContext';
import { getItemName } from '../../domain/itemName';

export function OperationCard({ operation }) {
  const description = useOperationDescription(operation);
  return <SyncEntryCard itemId={operation.itemId} description={description} />;
}

/** `upload` is an entry of `groupUploadsByItem`. */
export function UploadCard({ upload: { itemId, state, photoIds, progress } }) {
  const { t } = useTranslation('sync');
  const description = t(`upload.${state}`, { count: photoIds.length });
  return (
    <SyncEntryCard
      itemId={itemId}
      description={description}
      trailing={state === 'failed' && <RetryButton itemId={itemId} photoIds={photoIds} />}
    >
      {state === 'uploading' && <ProgressBar label={description} progress={progress} />}
    </SyncEntryCard>
  );
}

function RetryButton({ itemId, photoIds }) {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const item = useStockState((state) => state.itemsById.get(itemId));
  return (
    <Button
      label={t('common:actions.retry')}
      aria-label={t('upload.retryLabel', { name: item && getItemName(item) })}
      variant="destructive"
      Icon={RotateCw}
      onPress={() => photoIds.forEach((photoId) => syncEngine.retryUpload(photoId))}
      style={styles.retryButton}
    />
  );
}

const styles = StyleSheet.create({
  retryButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
