import { useDeferredValue, useMemo, useState } from 'react';

import { useStockState } from '../../context/StockContext';
import { DEFAULT_FILTER, filterItems } from '../../domain/stockFilter';
import { searchItems } from '../../domain/stockSearch';
import { DEFAULT_SORT_ORDER, sortItems } from '../../domain/stockSort';
import { useFormatters } from '../../hooks/useFormatters';

/**
 * The filter, search text and sort order of Stock, and the `items` that they select. Each new
 * `requestedFilter` object replaces the filter and clears the search.
 */
export function useStockQuery({ requestedFilter = DEFAULT_FILTER, now, weekViewCounts }) {
  const { formatMaterial } = useFormatters();
  // Deferred, so that a change made on Item Detail paints before this list is rebuilt.
  const allItems = useDeferredValue(useStockState((state) => state.items));
  const [filter, setFilter] = useState(requestedFilter);
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const [previousRequestedFilter, setPreviousRequestedFilter] = useState(requestedFilter);

  function resetQuery(nextFilter) {
    setFilter(nextFilter);
    setSearchText('');
  }

  if (requestedFilter !== previousRequestedFilter) {
    setPreviousRequestedFilter(requestedFilter);
    resetQuery(requestedFilter);
  }

  // Sorting is the slowest step, so it comes first: neither a filter nor a keystroke repeats it.
  const sortedItems = useMemo(
    () => sortItems(allItems, sortOrder, weekViewCounts),
    [allItems, sortOrder, weekViewCounts],
  );
  const filteredItems = useMemo(
    () => filterItems(sortedItems, filter, { now, weekViewCounts }),
    [sortedItems, filter, now, weekViewCounts],
  );
  const items = useMemo(
    () => searchItems(filteredItems, searchText, formatMaterial),
    [filteredItems, searchText, formatMaterial],
  );

  return {
    items,
    filter,
    searchText,
    sortOrder,
    setFilter,
    setSearchText,
    setSortOrder,
    clearFilters: () => resetQuery(DEFAULT_FILTER),
  };
}
