import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const BAR_COLORS = { upTo30: colors.charcoalLight, from31To60: colors.amber, over60: colors.brand };
const BAR_WIDTH = 64;
const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;
const COUNT_LABEL_HEIGHT = 28;

function Bars({ ageBands, width }) {
  const { formatNumber } = useFormatters();
  const barSpacing = width / ageBands.length - BAR_WIDTH;
  const bars = ageBands.map(({ filter, items }) => ({
    value: items.length,
    frontColor: BAR_COLORS[filter.ageBand],
    topLabelComponent: () => (
      <AppText weight="bold" maxFontSizeMultiplier={1.2} isTabular>
        {formatNumber(items.length)}
      </AppText>
    ),
  }));

  return (
    // A margin centres the bars: how often initialSpacing applies depends on the layout engine.
    <View style={{ marginLeft: barSpacing / 2 }}>
      <BarChart
        data={bars}
        maxValue={Math.max(1, ...bars.map((bar) => bar.value))}
        width={width}
        height={MAX_BAR_HEIGHT}
        minHeight={MIN_BAR_HEIGHT}
        yAxisExtraHeight={COUNT_LABEL_HEIGHT}
        barWidth={BAR_WIDTH}
        spacing={barSpacing}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={radii.sm}
        barBorderTopRightRadius={radii.sm}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </View>
  );
}

/** A whole column is the touch target, so that a low bar is as easy to press as a tall one. */
function BandColumn({ band, currency, onPress }) {
  const { t } = useTranslation('overview');
  const { ageBand } = band.filter;
  const value = useFormatters().formatMoney(band.value, currency);
  const countText = t('stock:itemCount', { count: band.items.length });
  return (
    <Pressable
      role="button"
      aria-label={[countText, t(`stock:filter.ageBand.${ageBand}`), value].join(', ')}
      accessibilityHint={t('tiles.hint')}
      onPress={onPress}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      <AppText variant="small" weight="medium" isCentered>
        {t(`ageChart.${ageBand}`)}
      </AppText>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        isCentered
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </Pressable>
  );
}

export function AgeChart({ ageBands, currency, onFigurePress }) {
  const { t } = useTranslation('overview');
  const [width, setWidth] = useState(0);
  return (
    <Card title={t('ageChart.title')} style={styles.card}>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden style={styles.bars}>
          {width > 0 && <Bars ageBands={ageBands} width={width} />}
        </View>
        {ageBands.map((band) => (
          <BandColumn
            key={band.filter.ageBand}
            band={band}
            currency={currency}
            onPress={() => onFigurePress(band)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  chart: { flexDirection: 'row', marginTop: -spacing.xs, marginHorizontal: -spacing.sm },
  bars: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  column: {
    flex: 1,
    gap: 2,
    paddingTop: COUNT_LABEL_HEIGHT + MAX_BAR_HEIGHT + spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
});
