import { launchSimulatedPhone } from './simulatedPhone';
import { sellItem, STEPS } from './steps';
import { MAX_RETRY_DELAY_MS } from '../../src/sync/backoff';
import { createDealer } from '../harness/dealerAccounts';

/** Runs one step. Resolves to the operations that the phone acknowledged or holds afterwards. */
async function runStep(context) {
  const { type, phone } = context;
  let acknowledgedOperations;
  try {
    acknowledgedOperations = await STEPS[type](context);
  } catch (error) {
    if (!phone?.storage.isKilled()) throw error;
  }
  await phone?.waitUntilIdle();
  return [...(acknowledgedOperations ?? []), ...(phone?.engine.getState().operations ?? [])];
}

/** Ends all faults, lets each phone send its remaining work, and then lets each pull. */
async function convergePhones(phones) {
  for (const phone of phones) {
    phone.storage.revive();
    await phone.sync();
    await phone.clock.advance(MAX_RETRY_DELAY_MS);
    const { uploads } = phone.engine.getState();
    for (const photoId of uploads.keys()) await phone.engine.retryUpload(photoId);
    await phone.sync();
    await phone.network.deliverLateRequests();
  }
  for (const phone of phones) await phone.sync();
}

/**
 * Runs a schedule for a new business. Resolves to the final `serverState` and `phoneStates`, the
 * `sales`, and the `actions`: each operation, with the steps that made it and first applied it.
 */
export async function runSchedule(server, { clockOffsetsMs, steps }) {
  const dealer = await createDealer(server);
  const initialItems = [await dealer.createListedItem(), await dealer.createListedItem()];
  const actionsByClientId = new Map();
  const sales = [];
  const phones = [];
  let stepIndex = 0;

  function onPushResults(results) {
    for (const { clientId, outcome } of results) {
      if (outcome === 'applied') actionsByClientId.get(clientId).appliedStepIndex ??= stepIndex;
    }
  }

  for (const clockOffsetMs of clockOffsetsMs) {
    const options = { apiUrl: server.apiUrl, dealer, clockOffsetMs, onPushResults };
    phones.push(await launchSimulatedPhone(options));
  }
  // The last phone makes its first download under the schedule's faults.
  for (const phone of phones.slice(0, -1)) await phone.sync();

  for (const { phoneIndex, ...step } of steps) {
    const context = { ...step, server, dealer, sales, stepIndex, phone: phones[phoneIndex] };
    for (const operation of await runStep(context)) {
      if (actionsByClientId.has(operation.clientId)) continue;
      actionsByClientId.set(operation.clientId, { operation, phoneIndex, stepIndex });
    }
    stepIndex += 1;
  }
  await convergePhones(phones);

  const { items, itemViews } = await dealer.sendRequest('GET', '/sync');
  // Trying to buy everything exposes any item that is still on sale by mistake.
  for (const item of items) await sellItem(item, { server, sales, stepIndex: stepIndex + 1 });

  return {
    serverState: { items, itemViews },
    // The pick lists are large, and the result of every schedule stays in memory.
    phoneStates: phones.map(({ engine }) => ({ ...engine.getState(), pickLists: null })),
    initialItemIds: initialItems.map(({ id }) => id),
    actions: [...actionsByClientId.values()],
    sales,
    killCount: phones.reduce((total, { killCount }) => total + killCount, 0),
  };
}
