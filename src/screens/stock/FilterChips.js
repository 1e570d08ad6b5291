import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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

/** The applied options, then the common ones. The row returns to its start on every change. */
export function FilterChips({ filter, onChange }) {
  const scrollViewRef = useRef(null);
  const appliedOptions = listAppliedOptions(filter);
  // No two criteria share a value.
  const otherOptions = QUICK_OPTIONS.filter((option) =>
    appliedOptions.every(({ value }) => value !== option.value),
  );

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: 0 });
  }, [filter]);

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
      {[...appliedOptions, ...otherOptions].map((option) => (
        <FilterChip
          key={option.value}
          option={option}
          filter={filter}
          onChange={onChange}
          TrailingIcon={appliedOptions.includes(option) ? X : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
