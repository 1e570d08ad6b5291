import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEPLOY_DIRECTORY } from './deployFiles';
import { launchPhone } from './phoneFixture';
import { setUpProductionStack } from './stackFixture';
import { indexItemsById } from '../fakes/indexItemsById';
import { createDealer, signInDealer } from '../harness/dealerAccounts';
import { getServerProcessOptions, runManagementCommand } from '../harness/django';

const stack = setUpProductionStack();
const items = {};
let dealer;
let phone;
let unsentItemId;

function runDeployScript(scriptName) {
  const backupDirectory = path.join(stack.environment.MEDIA_ROOT, '..', 'backup');
  const options = getServerProcessOptions(stack.environment);
  return promisify(execFile)(path.join(DEPLOY_DIRECTORY, scriptName), [backupDirectory], options);
}

async function recordStock() {
  dealer = await createDealer(stack);
  phone = await launchPhone(stack, dealer);
  items.unchanged = await phone.addListedItem();
  items.sold = await phone.addListedItem();
  items.takenOff = await phone.addListedItem();
}

async function changeStock() {
  await stack.marketplace.recordSale(items.sold);
  await phone.engine.takeOffItems([items.takenOff.id]);
  await phone.addListedItem();
}

async function eraseServerData() {
  const { DATABASE_URL, MEDIA_ROOT } = stack.environment;
  await runManagementCommand(['drop_database'], { DATABASE_URL });
  await runManagementCommand(['create_database'], { DATABASE_URL });
  fs.rmSync(MEDIA_ROOT, { recursive: true });
}

async function signInAgain() {
  phone.engine.syncNow();
  await phone.waitUntilSignedOut();
  dealer = await signInDealer(stack, dealer.email);
  phone = await launchPhone(stack, dealer, phone.device);
  await phone.waitUntilSynced();
}

// The tests only read the outcome of this one restore.
beforeAll(async () => {
  await recordStock();
  await runDeployScript('backup.sh');
  await changeStock();

  await stack.stopServices();
  await eraseServerData();
  unsentItemId = await phone.addItem();
  await runDeployScript('restore.sh');
  await stack.startServices();
  await signInAgain();
});

describe('after a backup is restored', () => {
  it('a phone equals the server', async () => {
    expect(phone.getItemsById()).toEqual(indexItemsById(await dealer.listItems()));
  });

  it.each([
    ['sold', 'sold'],
    ['taken off', 'takenOff'],
  ])('an item %s since the backup cannot be bought', async (_, itemKey) => {
    const sale = stack.marketplace.recordSale(items[itemKey]);

    await expect(sale).rejects.toMatchObject({ status: 409, code: 'not_listed' });
  });

  it('a backed-up item is off the shelf', async () => {
    expect(await dealer.getItem(items.unchanged.id)).toMatchObject({ status: 'offShelf' });
  });

  it('a backed-up photo is served', async () => {
    const response = await fetch(`${stack.apiUrl}/blobs/${items.unchanged.photos[0].blobKey}`);

    expect((await response.blob()).type).toBe('image/jpeg');
  });

  it('an item that the phone recorded during the outage arrives with its photo', async () => {
    expect(await dealer.getItem(unsentItemId)).toMatchObject({
      photos: [{ blobKey: expect.any(String) }],
    });
  });

  it('the owner is asked to check and relist', async () => {
    const message = await stack.mailbox.waitForMessage(dealer.email, /check and relist/);

    expect(message.source).toContain(dealer.business.name);
  });
});
