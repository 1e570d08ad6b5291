// These functions judge a run from the dealers' actions and the server's final items. They share no
// code with the app or the server.

const RELIST_ORIGINS = ['offShelf', 'returned'];

function describeEvent(item, event) {
  if (event.from === null) return `${item.id} createItem`;
  const isRelist = RELIST_ORIGINS.includes(event.from) && event.to !== event.from;
  return isRelist ? `${item.id} relistItem ${event.id}` : `${item.id} takeOffItem`;
}

/** Returns one sorted line for each time that an operation took effect on the server. */
export function listServerEffects({ serverState, actions }) {
  // The delete of a listed item also takes it off the shelf. `deleted` stands for both.
  const deleteIds = actions
    .filter(({ operation }) => operation.type === 'deleteItem')
    .map(({ operation }) => operation.clientId);
  return serverState.items
    .flatMap((item) => [
      ...item.statusEvents
        .filter(({ id, actor }) => actor === 'merchant' && !deleteIds.includes(id))
        .map((event) => describeEvent(item, event)),
      ...item.priceEvents.map(({ to }) => `${item.id} updateItem ${to}`),
      ...(item.notes.match(/\S+/g) ?? []).map((note) => `${item.id} updateItem ${note}`),
      ...(item.deleted ? [`${item.id} deleteItem`] : []),
    ])
    .sort();
}

function describeOperation({ type, itemId, clientId, fields }) {
  if (type === 'relistItem') return `${itemId} ${type} ${clientId}`;
  if (type !== 'updateItem') return `${itemId} ${type}`;
  return `${itemId} ${type} ${fields.ownPrice ?? fields.notes.split(' ').at(-1)}`;
}

/** A relist leaves no event if another relist has listed the item since the phone saw it. */
function isRedundantRelist({ type, itemId, clientId, previousEventId }, items) {
  if (type !== 'relistItem') return false;
  const events = items.find(({ id }) => id === itemId)?.statusEvents ?? [];
  const laterEvents = events.slice(events.findIndex(({ id }) => id === previousEventId) + 1);
  return (
    laterEvents.every(({ id }) => id !== clientId) &&
    laterEvents.some(({ from, to }) => from === 'offShelf' && to === 'listed')
  );
}

/** Returns the lines of `listServerEffects` for the actions that no phone reports as refused. */
export function listExpectedEffects({ actions, phoneStates, serverState, initialItemIds }) {
  const refusedIds = phoneStates.flatMap(({ refusals }) =>
    refusals.map(({ clientId }) => clientId),
  );
  return (
    actions
      .map(({ operation }) => operation)
      .concat(initialItemIds.map((itemId) => ({ type: 'createItem', itemId })))
      .filter(({ clientId }) => !refusedIds.includes(clientId))
      .filter((operation) => !isRedundantRelist(operation, serverState.items))
      .map(describeOperation)
      // Two deletes of one item have one effect.
      .filter((line, index, lines) => !line.endsWith('deleteItem') || lines.indexOf(line) === index)
      .sort()
  );
}

/** Only a dealer who could have seen a take-off can mean to reverse it. */
function isReversal(relist, takeOff) {
  if (relist.operation.type !== 'relistItem' || takeOff.operation.type !== 'takeOffItem') {
    return false;
  }
  const isSamePhone = relist.phoneIndex === takeOff.phoneIndex;
  return relist.stepIndex > (isSamePhone ? takeOff.stepIndex : takeOff.appliedStepIndex);
}

/** Returns the sales that followed an applied delete, or an applied take-off with no reversal. */
export function listSalesAfterWithdrawal({ actions, sales }) {
  return sales.filter((sale) => {
    const earlierActions = actions.filter(
      ({ operation, appliedStepIndex }) =>
        operation.itemId === sale.itemId && appliedStepIndex < sale.stepIndex,
    );
    return earlierActions
      .filter(({ operation }) => ['takeOffItem', 'deleteItem'].includes(operation.type))
      .some((withdrawal) => !earlierActions.some((action) => isReversal(action, withdrawal)));
  });
}

/** Returns the sale events whose preceding event did not list the item. */
export function listUnlistedSaleEvents({ serverState }) {
  return serverState.items.flatMap(({ statusEvents }) =>
    statusEvents.filter(
      ({ to }, index) => to === 'sold' && statusEvents[index - 1].to !== 'listed',
    ),
  );
}
