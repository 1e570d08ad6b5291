const { randomUUID } = require('node:crypto');

const { createRequestSender } = require('./httpClient');
const { getSamplePhoto } = require('./samplePhoto');

const MAX_OPERATIONS_PER_PUSH = 100;

const DEFAULT_ITEM_FIELDS = {
  category: 'watch',
  brand: 'Rolex',
  model: 'Submariner',
  materials: ['Steel'],
  condition: 'excellent',
  ownPrice: 1_820_000,
};

/** Calls the merchant API with a `session` of its own, like another phone of that member. */
function createDealerClient(apiUrl, session) {
  const sendRequest = createRequestSender(apiUrl, `Token ${session.token}`);

  /** Pushes `operations`, less their clientId and updatedAt. Resolves to the resulting items. */
  async function applyOperations(operations) {
    const items = [];
    for (let index = 0; index < operations.length; index += MAX_OPERATIONS_PER_PUSH) {
      const batch = operations.slice(index, index + MAX_OPERATIONS_PER_PUSH).map((operation) => ({
        clientId: randomUUID(),
        updatedAt: new Date().toISOString(),
        ...operation,
      }));
      const { results } = await sendRequest('POST', '/sync', { operations: batch });
      const refusal = results.find((result) => result.outcome !== 'applied');
      if (refusal) throw new Error(`Operation was not applied: ${JSON.stringify(refusal)}`);
      items.push(...results.map((result) => result.item));
    }
    return items;
  }

  /** Creates one item for each of `fieldOverrides`, and uploads no photo. */
  function createItems(fieldOverrides) {
    return applyOperations(
      fieldOverrides.map((fields) => ({
        type: 'createItem',
        itemId: randomUUID(),
        fields: { ...DEFAULT_ITEM_FIELDS, photoIds: [randomUUID()], ...fields },
      })),
    );
  }

  /** Creates an item and uploads its photos, so that shoppers see it. */
  async function createListedItem(fields = {}) {
    const [{ id, photos }] = await createItems([fields]);
    for (const photo of photos) await sendRequest('PUT', `/photos/${photo.id}`, getSamplePhoto());
    return getItem(id);
  }

  /** Every item of the business, deleted ones included. */
  async function listItems() {
    let page = await sendRequest('GET', '/sync');
    const items = [...page.items];
    while (page.hasMore) {
      page = await sendRequest('GET', `/sync?since=${encodeURIComponent(page.cursor)}`);
      items.push(...page.items);
    }
    return items;
  }

  async function getItem(itemId) {
    return (await listItems()).findLast((item) => item.id === itemId);
  }

  return {
    ...session,
    email: session.member.email,
    sendRequest,
    applyOperations,
    createItems,
    createListedItem,
    listItems,
    getItem,
  };
}

module.exports = { createDealerClient };
