import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../constants/theme';
import { isOptionSelected, listAppliedOptions, toggleOption } from '../../domain/stockFilter';

const QUICK_OPTIONS = [
  { criterion: 'status', value: 'inStock' },
  { criterion: 'ageBand', value: 'over60' },
  { criterion: 'status', value: 'listed' },
  { criterion: 'status', value: 'offShelf' },
  { criterion: 'status', value: 'sold' },
  { criterion: 'status', value: 'returned' },
  { criterion: 'status', value: 'all' },
];

// No two criteria share a value.
const includesOption = (options, option) => options.some(({ value }) => value === option.value);

/** The chip of one filter `option`. Pressing it while it is selected removes the option. */
export function FilterChip({ option, filter, onChange, ...chipProps }) {
  const { t } = useTranslation('stock');
  return (
    <Chip
      role="checkbox"
      label={t(`filter.${option.criterion}.${option.value}`)}
      isSelected={isOptionSelected(filter, option)}
      onPress={() => onChange(toggleOption(filter, option))}
      {...chipProps}
    />
  );
}

/** The common options, preceded by any other applied option, so the whole filter is visible. */
export function FilterChips({ filter, onChange }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const appliedOptions = listAppliedOptions(filter);
  const otherOptions = appliedOptions.filter((option) => !includesOption(QUICK_OPTIONS, option));

  // A chip gains its remove icon when it is applied, so it reports a new layout at that moment.
  function revealAppliedChip(option, { x, width }) {
    if (!includesOption(appliedOptions, option)) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x + width + spacing.xxl - windowWidth) });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[...otherOptions, ...QUICK_OPTIONS].map((option) => (
        <FilterChip
          key={option.value}
          option={option}
          filter={filter}
          onChange={onChange}
          TrailingIcon={includesOption(appliedOptions, option) ? X : undefined}
          onLayout={(event) => revealAppliedChip(option, event.nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
