import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeletedItemScreen } from './DeletedItemScreen';
import { PhotoPager } from './PhotoPager';
import { ZoomableView } from './ZoomableView';
import { IconButton } from '../../components/IconButton';
import { ItemPhoto } from '../../components/ItemPhoto';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';

export function PhotoViewerScreen({ navigation, route }) {
  const { itemId, photoIndex } = route.params;
  const { t } = useTranslation('item');
  const insets = useSafeAreaInsets();
  const photos = useStockState((state) => state.itemsById.get(itemId)?.photos);
  const [isZoomed, setIsZoomed] = useState(false);

  if (!photos) return <DeletedItemScreen onBack={navigation.popToTop} />;

  const header = (
    <ScreenHeader
      title={t('photos.title')}
      backgroundColor={colors.black}
      onClose={navigation.goBack}
      trailing={
        <IconButton
          Icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          color={colors.textOnDark}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    />
  );

  return (
    <Screen
      header={header}
      backgroundColor={colors.black}
      isScrollable={false}
      contentStyle={{ paddingBottom: insets.bottom }}
    >
      <PhotoPager
        photos={photos}
        initialIndex={photoIndex}
        isScrollEnabled={!isZoomed}
        style={styles.pager}
        renderPhoto={(photo) => (
          <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <ItemPhoto photo={photo} />
          </ZoomableView>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
