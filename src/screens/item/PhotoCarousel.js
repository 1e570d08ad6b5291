import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { PhotoPager } from './PhotoPager';
import { ItemPhoto } from '../../components/ItemPhoto';

export function PhotoCarousel({ photos, onOpen }) {
  const { t } = useTranslation('item');
  return (
    <PhotoPager
      photos={photos}
      style={styles.square}
      renderPhoto={(photo, index) => (
        <Pressable
          role="button"
          aria-label={t('photos.open', { photoNumber: index + 1, photoCount: photos.length })}
          onPress={() => onOpen(index)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <ItemPhoto photo={photo} />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
  pressed: { opacity: 0.9 },
});
