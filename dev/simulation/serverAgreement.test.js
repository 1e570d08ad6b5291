import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../src/api/apiClient';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { buildItemFields } from '../fakes/factories';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { createFakeStorage } from '../fakes/fakeStorage';
import { NodeWebSocket } from '../fakes/NodeWebSocket';
import { createDealer } from '../harness/dealerAccounts';
import { startTestServer } from '../harness/testServer';
import { waitUntil } from '../harness/waitUntil';

globalThis.WebSocket = NodeWebSocket;

let server;
let dealer;
let item;
let apiClient;
let engine;
let callbacks;

// The clock never advances, so the engine neither polls nor retries.
const createEngine = (storage) =>
  createSyncEngine({
    ...callbacks,
    apiClient,
    storage,
    photoFiles: createFakePhotoFiles(),
    clock: createFakeClock(Date.now()),
    createId: randomUUID,
    member: dealer.member,
    business: dealer.business,
  });

const waitForCall = (mock) => waitUntil('the callback is called', () => mock.mock.lastCall);

/** Drops the values that only the server can know, and compares times as instants. */
function getPredictableFields({ revision, listedAt, isTakeOffPending, ...fields }) {
  return JSON.parse(JSON.stringify(fields), (key, value) =>
    /^at$|At$/.test(key) && value ? Date.parse(value) : value,
  );
}

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  dealer = await createDealer(server);
  item = await dealer.createListedItem();
  apiClient = createApiClient({ baseUrl: server.apiUrl, token: dealer.token });
  callbacks = { onUnauthorized: jest.fn(), onBusinessInactive: jest.fn() };
  const storage = createFakeStorage();
  const firstEngine = await createEngine(storage);
  await firstEngine.start();
  await firstEngine.stop();
  engine = await createEngine(storage);
});

afterEach(() => engine.stop());

function updateItem(fields) {
  const currentFields = { ...item, photoIds: item.photos.map(({ id }) => id) };
  const previousEntries = Object.keys(fields).map((name) => [name, currentFields[name]]);
  return engine.updateItem(item.id, fields, Object.fromEntries(previousEntries));
}

it.each([
  ['a new car', () => engine.createItem(randomUUID(), buildItemFields({ ownPrice: 50 }))],
  ['a new bag', () => engine.createItem(randomUUID(), buildItemFields({ category: 'bag' }))],
  ['a price change', () => updateItem({ ownPrice: 1999 })],
  ['a category change', () => updateItem({ category: 'jewellery' })],
  ['a new cover photo', () => updateItem({ photoIds: [randomUUID(), item.photos[0].id] })],
  [
    'untrimmed text',
    () => updateItem({ brand: '\u3000Tudor\u00a0', notes: '\u0085Boxed\u001f\n' }),
  ],
  ['a NUL and a lone surrogate', () => updateItem({ model: 'Day\0tona', notes: 'Boxed \ud83d' })],
  ['a take-off', () => engine.takeOffItems([item.id])],
  ['an undo', async () => engine.undoTakeOff(await engine.takeOffItems([item.id]))],
])('the item shown after %s equals the one that the server confirms', async (_, runAction) => {
  const [{ itemId }] = await runAction();
  const shownItem = engine.getState().itemsById.get(itemId);

  await engine.start();

  const serverItem = await dealer.getItem(itemId);
  expect(getPredictableFields(shownItem)).toEqual(getPredictableFields(serverItem));
});

it('300 offline take-offs reach the server', async () => {
  const items = [item, ...(await dealer.createItems(Array(299).fill({})))];
  await engine.takeOffItems(items.map(({ id }) => id));

  await engine.start();

  const statuses = (await dealer.listItems()).map(({ status }) => status);
  expect(statuses).toEqual(Array(300).fill('offShelf'));
});

it('a sale is announced without a poll', async () => {
  const listener = jest.fn();
  engine.subscribeToMarketplaceEvents(listener);
  await engine.start();

  await server.marketplace.recordSale(item);

  expect(await waitForCall(listener)).toMatchObject([[{ type: 'sold', item: { id: item.id } }]]);
});

it('a revoked token ends the session without a poll', async () => {
  await engine.start();
  await dealer.createListedItem();
  await waitUntil('the live socket is ready', () => engine.getState().items.length === 2);

  await dealer.sendRequest('POST', '/auth/sign-out');

  expect(await waitForCall(callbacks.onUnauthorized)).toEqual([]);
});

it('a suspension is reported and keeps the queue', async () => {
  await engine.takeOffItems([item.id]);
  await server.marketplace.updateBusiness(dealer.business.id, { status: 'suspended' });

  await engine.start();

  expect(callbacks.onBusinessInactive).toHaveBeenCalled();
  expect(engine.getState().operations).toHaveLength(1);
});

it('the server answers a ping', async () => {
  const onMessage = jest.fn();
  const socket = apiClient.openLiveSocket({ onMessage, onClose: jest.fn() });
  await waitForCall(onMessage);
  onMessage.mockClear();

  socket.send({ type: 'ping' });

  expect(await waitForCall(onMessage).finally(socket.close)).toEqual([{ type: 'pong' }]);
});
