import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_DISPLAY_SIZE_COUNT = 99;

function Tile({ labelParts, onPress, style, children }) {
  const { t } = useTranslation('overview');
  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      accessibilityHint={t('tiles.hint')}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

function TileNumber({ variant = 'display', children }) {
  return (
    <AppText
      variant={variant}
      color={colors.textOnDark}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={styles.shrinkable}
    >
      {children}
    </AppText>
  );
}

function HeldTile({ held, offShelfCount, currency, onPress }) {
  const { t } = useTranslation('overview');
  const { formatMoney } = useFormatters();
  const count = held.items.length;
  const value = formatMoney(held.value, currency);
  const countText = t('stock:itemCount', { count });
  const breakdown = t('tiles.heldBreakdown', { listedCount: count - offShelfCount, offShelfCount });
  const summary = count > 0 ? `${countText} · ${breakdown}` : countText;

  return (
    <Tile labelParts={[t('tiles.held'), value, summary]} onPress={onPress} style={styles.heldTile}>
      <View style={styles.topLine}>
        <AppText variant="small" color={colors.textSecondaryOnDark} style={styles.shrinkable}>
          {t('tiles.held')}
        </AppText>
        <ChevronRight size={18} color={colors.textOnDark} />
      </View>
      <TileNumber>{value}</TileNumber>
      <AppText variant="small" color={colors.textSecondaryOnDark}>
        {summary}
      </AppText>
    </Tile>
  );
}

function CountTile({ label, figure, isCompact, isHighlighted = false, onFigurePress }) {
  const countText = useFormatters().formatNumber(figure.items.length);
  return (
    <Tile
      labelParts={[label, countText]}
      onPress={() => onFigurePress(figure)}
      style={[styles.countTile, isHighlighted && styles.highlighted]}
    >
      <View style={styles.topLine}>
        <TileNumber variant={isCompact ? 'title' : 'display'}>{countText}</TileNumber>
        {!isCompact && <ChevronRight size={18} color={colors.textOnDark} />}
      </View>
      <AppText variant="caption" color={colors.textOnDark}>
        {label}
      </AppText>
    </Tile>
  );
}

export function OverviewTiles({ overview, currency, onFigurePress }) {
  const { t } = useTranslation('stock');
  const { held, offShelf, recentlySold, returned, aged } = overview;
  const isCompact = [recentlySold, returned, aged].some(
    (figure) => figure.items.length > MAX_DISPLAY_SIZE_COUNT,
  );
  const tileProps = { isCompact, onFigurePress };

  return (
    <View style={styles.tiles}>
      <HeldTile
        held={held}
        offShelfCount={offShelf.items.length}
        currency={currency}
        onPress={() => onFigurePress(held)}
      />
      <View style={styles.countTiles}>
        <CountTile label={t('filter.status.recentlySold')} figure={recentlySold} {...tileProps} />
        <CountTile label={t('filter.status.returned')} figure={returned} {...tileProps} />
        <CountTile
          label={t('filter.ageBand.over60')}
          figure={aged}
          isHighlighted={aged.items.length > 0}
          {...tileProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  tile: { borderRadius: radii.md },
  pressed: { opacity: 0.8 },
  heldTile: {
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.charcoal,
  },
  countTiles: { flexDirection: 'row', gap: spacing.sm },
  countTile: { flex: 1, padding: spacing.md, backgroundColor: colors.charcoalLight },
  highlighted: { backgroundColor: colors.brand },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shrinkable: { flexShrink: 1 },
});
