import PackageCheck from 'lucide-react-native/icons/package-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { DEFAULT_FILTER, listAppliedOptions } from '../../domain/stockFilter';
import { searchItems } from '../../domain/stockSearch';
import { useFormatters } from '../../hooks/useFormatters';

function SoldOutState({ onShowSold }) {
  const { t } = useTranslation('stock');
  return (
    <EmptyState
      Icon={PackageCheck}
      tone="success"
      title={t('soldOut.title')}
      message={t('soldOut.message')}
      style={styles.container}
    >
      <Button
        label={t('soldOut.showSold')}
        variant="secondary"
        onPress={onShowSold}
        style={styles.button}
      />
    </EmptyState>
  );
}

export function NoMatchState({ filter, searchText, onFilterChange, onClear }) {
  const { t } = useTranslation('stock');
  const { formatMaterial } = useFormatters();
  const items = useStockState((state) => state.items);

  // The default filter hides only sold items.
  if (!searchText && listAppliedOptions(filter).length === 0) {
    return (
      <SoldOutState onShowSold={() => onFilterChange({ ...DEFAULT_FILTER, status: 'sold' })} />
    );
  }

  // The item that a search is for may be outside the filter, for example because it has sold.
  const unfilteredCount = searchText ? searchItems(items, searchText, formatMaterial).length : 0;

  return (
    <EmptyState
      Icon={SearchX}
      tone="neutral"
      title={t('noMatch.title')}
      message={t(searchText && unfilteredCount === 0 ? 'noMatch.searchMessage' : 'noMatch.message')}
      style={styles.container}
    >
      <Button
        label={t('filter.clear')}
        variant="secondary"
        onPress={onClear}
        style={styles.button}
      />
      {unfilteredCount > 0 && (
        <Button
          label={t('noMatch.showAll', { count: unfilteredCount })}
          variant="text"
          onPress={() => onFilterChange({ ...DEFAULT_FILTER, status: 'all' })}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xxl },
  button: { alignSelf: 'center', paddingHorizontal: spacing.xxl },
});
