import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, spacing } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { useStockState, useSyncEngine } from '../context/StockContext';

/** The addresses of `photo`; each is undefined where no such copy exists. */
function usePhotoUris({ id, blobKey }) {
  const { apiClient } = useServices();
  const syncEngine = useSyncEngine();
  const hasLocalFile = useStockState((state) => state.localPhotoIds.has(id));
  return {
    localUri: hasLocalFile ? syncEngine.getLocalPhotoUri(id) : undefined,
    serverUri: blobKey ? apiClient.getPhotoUrl(blobKey) : undefined,
    thumbnailUri: blobKey ? apiClient.getThumbnailUrl(blobKey) : undefined,
  };
}

/**
 * A square `photo` ({ id, blobKey }), from this phone or from the server. With `thumbnailSize` it
 * has that size and loads only the thumbnail; without, it fills the width of its parent.
 */
export function ItemPhoto({ photo, thumbnailSize, style }) {
  const { t } = useTranslation();
  const { localUri, serverUri, thumbnailUri } = usePhotoUris(photo);
  const isThumbnail = thumbnailSize !== undefined;
  // Loading the server's thumbnail caches it, so it still shows offline without the local file.
  const uri = isThumbnail ? (thumbnailUri ?? localUri) : (localUri ?? serverUri);
  const sizeStyle = isThumbnail ? { width: thumbnailSize, borderRadius: radii.sm } : styles.full;

  return (
    <View style={[styles.frame, sizeStyle, style]}>
      <ImageIcon size={isThumbnail ? thumbnailSize / 3 : 48} color={colors.textMuted} />
      {!uri && !isThumbnail && (
        <AppText color={colors.textSecondary}>{t('photoUnavailable')}</AppText>
      )}
      {uri && (
        <Image
          source={uri}
          placeholder={isThumbnail ? localUri : thumbnailUri}
          placeholderContentFit="cover"
          recyclingKey={photo.id}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  full: { width: '100%' },
});
