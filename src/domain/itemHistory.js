const EVENT_KINDS = {
  listed: 'relisted',
  offShelf: 'takenOff',
  sold: 'sold',
  returned: 'returned',
};

function getStatusEventKind({ from, to }) {
  if (from === null) return 'added';
  return from === 'returned' ? 'restocked' : EVENT_KINDS[to];
}

/**
 * The item's status and price events as one list, latest first, each with an `id` and a `kind`.
 * Times come from phones' clocks, so they only interleave the two lists and reorder neither.
 */
export function listHistoryEntries({ statusEvents, priceEvents }) {
  const [creationEntry, ...statusEntries] = statusEvents
    // An event from a status to itself only invalidates relists that are still queued.
    .filter((event) => event.from !== event.to)
    .map((event) => ({ ...event, kind: getStatusEventKind(event) }));
  const priceEntries = priceEvents.map((event, index) => ({
    ...event,
    id: `price-${index}`,
    kind: event.to < event.from ? 'priceLowered' : 'priceRaised',
  }));

  const entries = [creationEntry];
  while (statusEntries.length > 0 && priceEntries.length > 0) {
    const isPriceNext = Date.parse(priceEntries[0].at) <= Date.parse(statusEntries[0].at);
    entries.push((isPriceNext ? priceEntries : statusEntries).shift());
  }
  return [...entries, ...statusEntries, ...priceEntries].reverse();
}
