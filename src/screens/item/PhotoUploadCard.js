import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, sizes, spacing, tones } from '../../constants/theme';
import { useStockState, useSyncEngine } from '../../context/StockContext';
import { canEdit } from '../../domain/itemStatus';

function UploadErrorCard({ Icon, tone, message, actionLabel, onAction }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <Card style={[styles.errorCard, { backgroundColor }]}>
      <Icon size={20} color={color} />
      <AppText variant="small" color={color} style={styles.errorMessage}>
        {message}
      </AppText>
      <Button variant="secondary" label={actionLabel} onPress={onAction} style={styles.button} />
    </Card>
  );
}

function UploadProgressCard({ uploads, photoCount }) {
  const { t } = useTranslation('item');
  const isOffline = useStockState((state) => state.isOffline);
  const remainingWork = uploads.reduce((sum, upload) => sum + 1 - upload.progress, 0);
  const message = t(isOffline ? 'uploads.waiting' : 'uploads.sending', { count: uploads.length });
  return (
    <Card style={styles.progressCard}>
      <AppText variant="small" weight="medium" color={colors.info}>
        {message}
      </AppText>
      <ProgressBar label={message} progress={1 - remainingWork / photoCount} />
    </Card>
  );
}

/** The state of the item's photos that are not on the server yet. Nothing if there are none. */
export function PhotoUploadCard({ item, onEdit }) {
  const { t } = useTranslation('item');
  const syncEngine = useSyncEngine();
  const uploadsByPhotoId = useStockState((state) => state.uploads);
  const unsentIds = item.photos.filter((photo) => !photo.blobKey).map((photo) => photo.id);
  const uploads = unsentIds.map((photoId) => uploadsByPhotoId.get(photoId)).filter(Boolean);
  const failedIds = unsentIds.filter(
    (photoId) => uploadsByPhotoId.get(photoId)?.state === 'failed',
  );

  if (failedIds.length > 0) {
    return (
      <UploadErrorCard
        Icon={CloudAlert}
        tone="brand"
        message={t('uploads.failed', { count: failedIds.length })}
        actionLabel={t('common:actions.retry')}
        onAction={() => failedIds.forEach((photoId) => syncEngine.retryUpload(photoId))}
      />
    );
  }
  if (uploads.length > 0) {
    return <UploadProgressCard uploads={uploads} photoCount={item.photos.length} />;
  }
  if (unsentIds.length > 0 && canEdit(item)) {
    return (
      <UploadErrorCard
        Icon={ImageOff}
        tone="warning"
        message={t('uploads.missing', { count: unsentIds.length })}
        actionLabel={t('uploads.replace')}
        onAction={onEdit}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  errorCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  errorMessage: { flex: 1 },
  button: { minHeight: sizes.touchTarget },
  progressCard: { gap: spacing.sm },
});
