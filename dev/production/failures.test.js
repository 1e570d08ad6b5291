import { dropDatabaseConnections, interruptPush, killApiWorkers } from './faults';
import { launchPhone, recordLiveMessages } from './phoneFixture';
import { setUpProductionStack } from './stackFixture';
import { indexItemsById } from '../fakes/indexItemsById';
import { createDealer } from '../harness/dealerAccounts';
import { waitUntil } from '../harness/waitUntil';

const stack = setUpProductionStack();
let dealer;
let phone;
let item;

beforeEach(async () => {
  dealer = await createDealer(stack);
  phone = await launchPhone(stack, dealer);
  item = await phone.addListedItem();
});

describe.each([
  ['killing the gunicorn workers', killApiWorkers],
  ["dropping the database's connections", dropDatabaseConnections],
])('%s during a push', (_, injectFault) => {
  it('loses no acknowledged write', async () => {
    const [acknowledgedItem] = await dealer.applyOperations([
      { type: 'takeOffItem', itemId: item.id },
    ]);

    await interruptPush(stack, phone.addItem, injectFault);
    await phone.waitUntilSynced();

    const serverItems = await waitUntil('the server answers', dealer.listItems);
    expect(serverItems).toContainEqual(acknowledgedItem);
  });

  it('applies the interrupted operation once when the phone retries', async () => {
    await interruptPush(stack, () => phone.engine.takeOffItems([item.id]), injectFault);
    await phone.waitUntilSynced();

    const serverItems = await waitUntil('the server answers', dealer.listItems);
    expect(serverItems[0].statusEvents.map((event) => event.to)).toEqual(['listed', 'offShelf']);
    expect(phone.getItemsById()).toEqual(indexItemsById(serverItems));
  });
});

describe('with Redis stopped', () => {
  afterEach(() => stack.processes.redis.start());

  it('still takes an item off the shelf', async () => {
    await stack.processes.redis.stop();

    await phone.engine.takeOffItems([item.id]);
    await phone.engine.syncNow();

    expect(phone.engine.getState()).toMatchObject({ operations: [], hasSyncFailed: false });
    expect(await stack.marketplace.findListing(item.id)).toBeNull();
  });

  it('sends mail once Redis is back', async () => {
    await stack.mailbox.waitForMessage(dealer.email, /account is active/);
    await stack.processes.redis.stop();
    await dealer.sendRequest('POST', '/members', { email: 'staff@dealer.example' });

    await stack.processes.redis.start();

    const message = await stack.mailbox.waitForMessage('staff@dealer.example', /^Join/);
    expect(message.subject).toBe(`Join ${dealer.business.name} on Lotbook`);
  });

  it('resumes messages on an open socket once Redis is back', async () => {
    const messageTypes = await recordLiveMessages(stack, dealer);
    await stack.processes.redis.stop();

    await stack.processes.redis.start();

    // A message that is published before daphne has resubscribed is lost, so publish repeatedly.
    await waitUntil('a second message has arrived', async () => {
      await dealer.createItems([{}]);
      return messageTypes.length > 1;
    });
    expect(messageTypes[1]).toBe('changed');
  });
});
