const { randomInt } = require('node:crypto');

const { createDealerClient } = require('./dealerClient');
const { createRequestSender } = require('./httpClient');

/** Has a code mailed to `body.email`, then posts `body` with that code to `path`. */
async function postWithCode({ apiUrl, mailbox }, path, body) {
  const sendRequest = createRequestSender(apiUrl);
  await sendRequest('POST', '/auth/code', { email: body.email });
  return sendRequest('POST', path, { ...body, code: await mailbox.getSignInCode(body.email) });
}

/** Signs an existing member in to `server`. Resolves to a dealer client. */
async function signInDealer(server, email) {
  return createDealerClient(server.apiUrl, await postWithCode(server, '/auth/verify', { email }));
}

/** Applies for a new business and, unless `isPending`, activates it. Resolves to a dealer client. */
async function createDealer(server, { name = 'Marina Trading', isPending = false } = {}) {
  const serialNumber = randomInt(100_000_000, 1_000_000_000);
  const session = await postWithCode(server, '/applications', {
    email: `owner@dealer${serialNumber}.example`,
    name,
    registrationNo: `${serialNumber}K`,
    sectors: ['usedCars', 'watches'],
  });
  const business = isPending
    ? session.business
    : await server.marketplace.updateBusiness(session.business.id, {
        status: 'active',
        marginPct: 15,
      });
  return createDealerClient(server.apiUrl, { ...session, business });
}

module.exports = { createDealer, signInDealer };
