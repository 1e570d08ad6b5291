import { getWeekStart } from '../../src/domain/calendar';

/** Records `count` for this week and the next, because a test can run past Sunday midnight. */
export function recordCurrentViews(marketplace, itemId, count) {
  const now = Date.now();
  const weekStarts = [getWeekStart(now), getWeekStart(now, 1)];
  return marketplace.recordViews(weekStarts.map((weekStart) => ({ itemId, weekStart, count })));
}
