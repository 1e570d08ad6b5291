const MAX_NAME_COUNT = 3;

/** Joins the first few of `itemNames`, and counts the rest. */
export function formatItemNames(t, itemNames) {
  const names = itemNames.slice(0, MAX_NAME_COUNT).join(t('common:listSeparator'));
  const remainingCount = itemNames.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? t('sync:notice.moreNames', { names, remainingCount }) : names;
}
