import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ItemPhoto } from '../../../components/ItemPhoto';
import { colors, radii, spacing, tones } from '../../../constants/theme';

const TILE_SIZE = 68;
const TILE_GAP = 10;

/** Thumbnails in display order. `onAdd` adds a tile that stays in view; `color` is its icon's. */
export function PhotoStrip({ photos, selectedId, color, onSelect, onAdd }) {
  const { t } = useTranslation('itemForm');
  const scrollViewRef = useRef(null);
  const visibleIndex = selectedId
    ? photos.findIndex(({ id }) => id === selectedId)
    : photos.length - 1;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(visibleIndex - 1, 0) * (TILE_SIZE + TILE_GAP) });
  }, [visibleIndex]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={t('photos.label', { position: index + 1, photoCount: photos.length })}
            isCover={index === 0}
            isSelected={photo.id === selectedId}
            onPress={() => onSelect(photo.id)}
          />
        ))}
      </ScrollView>
      {!onAdd && photos.length === 0 && (
        <View aria-hidden style={styles.emptyTile}>
          <AppText variant="caption" color={color}>
            {t('photos.cover')}
          </AppText>
        </View>
      )}
      {onAdd && (
        <Pressable
          role="button"
          aria-label={t('photos.add')}
          onPress={onAdd}
          style={({ pressed }) => [styles.emptyTile, pressed && styles.pressed]}
        >
          <Plus size={28} color={color} />
        </Pressable>
      )}
    </View>
  );
}

function PhotoTile({ photo, label, isCover, isSelected, onPress }) {
  const { t } = useTranslation('itemForm');
  const { color, backgroundColor } = photo.isMissing ? tones.warning : tones.dark;
  const caption = (photo.isMissing && t('photos.missing')) || (isCover && t('photos.cover'));

  return (
    <Pressable
      role="radio"
      aria-label={caption ? label + t('common:listSeparator') + caption : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <ItemPhoto photo={photo} thumbnailSize={TILE_SIZE} />
      {caption && (
        <AppText
          variant="caption"
          weight="medium"
          color={color}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={[styles.caption, { backgroundColor }]}
        >
          {caption}
        </AppText>
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE_SIZE, flexDirection: 'row' },
  scrollView: { flexGrow: 0 },
  tiles: { paddingLeft: spacing.lg },
  tile: { marginRight: TILE_GAP, borderRadius: radii.sm, overflow: 'hidden' },
  caption: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingBottom: 2 },
  selection: { borderWidth: 3, borderColor: colors.brand, borderRadius: radii.sm },
  emptyTile: {
    width: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: radii.sm,
  },
  pressed: { opacity: 0.6 },
});
