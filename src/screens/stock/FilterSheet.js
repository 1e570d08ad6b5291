import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from './FilterChips';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { CATEGORIES } from '../../constants/item';
import { spacing } from '../../constants/theme';
import { AGE_BANDS } from '../../domain/ageing';
import {
  ALERTS,
  DEFAULT_FILTER,
  listAppliedOptions,
  STATUS_FILTERS,
} from '../../domain/stockFilter';

const VALUES_BY_CRITERION = {
  status: STATUS_FILTERS,
  categories: CATEGORIES,
  ageBand: AGE_BANDS,
  alert: ALERTS,
};

/** Each change applies at once, so `matchCount` is always the result of `filter`. */
export function FilterSheet({ filter, matchCount, onChange, onClose }) {
  const { t } = useTranslation('stock');
  const footer = (
    <View style={styles.buttons}>
      <Button
        label={t('filter.clear')}
        variant="secondary"
        disabled={listAppliedOptions(filter).length === 0}
        onPress={() => onChange(DEFAULT_FILTER)}
      />
      <Button
        label={t('filter.show', { count: matchCount })}
        onPress={onClose}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <BottomSheet title={t('filter.title')} onClose={onClose} footer={footer}>
      {Object.entries(VALUES_BY_CRITERION).map(([criterion, values]) => (
        <FormField key={criterion} label={t(`filter.criteria.${criterion}`)} style={styles.group}>
          <View style={styles.chips}>
            {values.map((value) => (
              <FilterChip
                key={value}
                option={{ criterion, value }}
                filter={filter}
                onChange={onChange}
              />
            ))}
          </View>
        </FormField>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  buttons: { flexDirection: 'row', gap: spacing.md },
  showButton: { flex: 1 },
});
