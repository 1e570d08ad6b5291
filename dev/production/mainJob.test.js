import { launchPhone, recordLiveMessages } from './phoneFixture';
import { setUpProductionStack } from './stackFixture';
import { createDealer, signInDealer } from '../harness/dealerAccounts';
import { waitUntil } from '../harness/waitUntil';

const stack = setUpProductionStack();
let dealer;

beforeEach(async () => {
  dealer = await createDealer(stack);
});

describe('a car recorded on a phone', () => {
  let phone;
  let item;

  beforeEach(async () => {
    phone = await launchPhone(stack, dealer);
    item = await phone.addListedItem({ category: 'car', ownPrice: 10_000_000 });
  });

  it('is in the feed at its retail price', async () => {
    expect(await stack.marketplace.findListing(item.id)).toMatchObject({ retailPrice: 11_500_000 });
  });

  it('has a photo that shoppers can load through nginx', async () => {
    const { photoUrls } = await stack.marketplace.findListing(item.id);

    const response = await fetch(photoUrls[0]);

    expect(response.url).toBe(`${stack.apiUrl}/blobs/${item.photos[0].blobKey}`);
    expect((await response.blob()).type).toBe('image/jpeg');
  });

  it('leaves the feed when it is taken off the shelf', async () => {
    await phone.engine.takeOffItems([item.id]);
    await phone.waitUntilSynced();

    expect(await stack.marketplace.findListing(item.id)).toBeNull();
  });

  it('returns to the feed when it is relisted', async () => {
    await phone.engine.takeOffItems([item.id]);
    await phone.waitUntilSynced();

    await phone.engine.relistItems([item.id]);
    await phone.waitUntilSynced();

    expect(await stack.marketplace.findListing(item.id)).not.toBeNull();
  });
});

describe('a socket on daphne', () => {
  it('is told of a sale that gunicorn recorded', async () => {
    const item = await dealer.createListedItem();
    const messageTypes = await recordLiveMessages(stack, dealer);

    await stack.marketplace.recordSale(item);

    await waitUntil('a second message has arrived', () => messageTypes.length > 1);
    expect(messageTypes[1]).toBe('changed');
  });

  it('is closed when its member is removed', async () => {
    const member = await dealer.sendRequest('POST', '/members', { email: 'staff@dealer.example' });
    const messageTypes = await recordLiveMessages(stack, await signInDealer(stack, member.email));

    await dealer.sendRequest('DELETE', `/members/${member.id}`);

    await waitUntil('the socket is closed', () => messageTypes.at(-1).startsWith('closed'));
    // The activation's "changed" is published in the background, so it can follow "ready".
    expect(messageTypes.filter((type) => type !== 'changed')).toEqual(['ready', 'closed 4401']);
  });
});

describe('the Celery worker', () => {
  it('mails the approval to the applicant', async () => {
    const message = await stack.mailbox.waitForMessage(dealer.email, /account is active/);

    expect(message.source).toContain('a margin of 15%');
  });

  it('mails the stock book', async () => {
    await dealer.sendRequest('POST', '/exports');

    const message = await stack.mailbox.waitForMessage(dealer.email, /^Stock book/);
    expect(message.source).toContain('Content-Type: text/csv');
  });
});

it('logs requests without their sign-in code, token or marketplace key', async () => {
  const code = await stack.mailbox.getSignInCode(dealer.email);
  const secrets = [code, dealer.token, stack.environment.MARKETPLACE_API_KEY];

  await dealer.listItems();
  await recordLiveMessages(stack, dealer);

  const logs = ['api', 'live', 'worker'].map((name) => stack.processes[name].readLog()).join('');
  expect(logs).toContain('POST /applications');
  expect(logs).not.toMatch(new RegExp(`\\b(${secrets.join('|')})\\b`));
});
