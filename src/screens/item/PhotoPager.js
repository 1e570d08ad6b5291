import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';

/**
 * Pages sideways through `photos`, each drawn by `renderPhoto(photo, index)`, with a counter.
 * `style` must give the pager its size, which each page then fills.
 */
export function PhotoPager({
  photos,
  initialIndex = 0,
  isScrollEnabled = true,
  renderPhoto,
  style,
}) {
  const frame = useSafeAreaFrame();
  const [{ width, height }, setLayout] = useState({ width: frame.width, height: frame.width });
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pageNumber = Math.min(Math.max(pageIndex + 1, 1), photos.length);

  return (
    <View style={style} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        // Loads only the visible photo and its neighbours: each is a full-size download.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <View style={[styles.page, { width, height }]}>{renderPhoto(item, index)}</View>
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText variant="caption" weight="bold" color={colors.textOnDark} isTabular>
            {`${pageNumber} / ${photos.length}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.charcoal,
  },
});
