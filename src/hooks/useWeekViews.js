import { useFormatters } from './useFormatters';
import { useStockState } from '../context/StockContext';
import { getWeekStart } from '../domain/calendar';
import { isSyncBlocked } from '../domain/syncSummary';

const NO_VIEW_COUNTS = new Map();

/** Maps an item id to its views in the week of `now`. An item without a record has no entry. */
export function useWeekViewCounts(now) {
  const weekStart = getWeekStart(now);
  return useStockState((state) => state.viewCounts.get(weekStart) ?? NO_VIEW_COUNTS);
}

/** The formatted time at which the view counts were received, or null while they are current. */
export function useStaleViewsTime(now) {
  const { formatRecentTime } = useFormatters();
  const lastSyncedAt = useStockState((state) => (isSyncBlocked(state) ? state.lastSyncedAt : null));
  return lastSyncedAt === null ? null : formatRecentTime(lastSyncedAt, now);
}
