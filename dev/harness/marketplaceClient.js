const { randomUUID } = require('node:crypto');

const { createRequestSender } = require('./httpClient');

/** Calls the /marketplace API as the partner marketplace does. */
function createMarketplaceClient(apiUrl, apiKey) {
  const sendRequest = createRequestSender(apiUrl, `Bearer ${apiKey}`);

  /** Every page of the shopper feed. */
  async function listListings() {
    const listings = [];
    let pageUrl = '/marketplace/listings';
    while (pageUrl) {
      const page = await sendRequest('GET', pageUrl);
      listings.push(...page.results);
      pageUrl = page.next;
    }
    return listings;
  }

  /** The feed's listing of `itemId`, or null if shoppers cannot see the item. */
  async function findListing(itemId) {
    return (await listListings()).find((listing) => listing.id === itemId) ?? null;
  }

  /** Resolves to the order's id. */
  async function recordSale({ id, retailPrice }) {
    const orderId = randomUUID();
    await sendRequest('POST', `/marketplace/items/${id}/sale`, { orderId, retailPrice });
    return orderId;
  }

  return {
    listListings,
    findListing,
    recordSale,
    recordReturn: (itemId, orderId) =>
      sendRequest('POST', `/marketplace/items/${itemId}/return`, { orderId }),
    recordViews: (itemViews) => sendRequest('PUT', '/marketplace/views', { itemViews }),
    updateBusiness: (businessId, fields) =>
      sendRequest('PATCH', `/marketplace/businesses/${businessId}`, fields),
  };
}

module.exports = { createMarketplaceClient };
