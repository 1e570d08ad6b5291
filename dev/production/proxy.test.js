import { randomUUID } from 'node:crypto';

import { setUpProductionStack } from './stackFixture';
import { createDealer } from '../harness/dealerAccounts';
import { runManagementCommand } from '../harness/django';
import { LOOPBACK_ADDRESS } from '../harness/ports';

const MEGABYTE = 1024 * 1024;

const stack = setUpProductionStack();

it('redirects plain HTTP to HTTPS', async () => {
  const url = `http://${LOOPBACK_ADDRESS}:${stack.ports.redirect}/health`;

  const response = await fetch(url, { redirect: 'manual' });

  expect(response.headers.get('Location')).toBe(`https://${LOOPBACK_ADDRESS}/health`);
});

it('refuses a JSON body above 1 MB', async () => {
  const dealer = await createDealer(stack);

  const push = dealer.sendRequest('POST', '/sync', { operations: ['a'.repeat(MEGABYTE)] });

  await expect(push).rejects.toMatchObject({ status: 413, code: 'payload_too_large' });
});

it.each([
  [5 * MEGABYTE, 'invalid_photo'],
  [5 * MEGABYTE + 1, 'payload_too_large'],
])('answers a photo of %i zero bytes with %s', async (byteCount, code) => {
  const dealer = await createDealer(stack);
  const [item] = await dealer.createItems([{}]);

  const upload = dealer.sendRequest('PUT', `/photos/${item.photos[0].id}`, Buffer.alloc(byteCount));

  await expect(upload).rejects.toMatchObject({ code });
});

it("serves the back office's static files", async () => {
  const response = await fetch(`${stack.apiUrl}/static/admin/css/base.css`);

  expect((await response.blob()).type).toMatch(/^text\/css/);
});

it('signs an operator in to the back office with a secure cookie', async () => {
  const password = randomUUID();
  await runManagementCommand(
    ['createsuperuser', '--no-input', '--username=operator', '--email=operator@lotbook.example'],
    { ...stack.environment, DJANGO_SUPERUSER_PASSWORD: password },
  );
  const loginUrl = `${stack.apiUrl}/admin/login/`;
  const [csrfCookie, csrfToken] = (await fetch(loginUrl)).headers
    .get('Set-Cookie')
    .match(/csrftoken=(\w+)/);

  const response = await fetch(loginUrl, {
    method: 'POST',
    headers: { Cookie: csrfCookie, Origin: stack.apiUrl },
    body: new URLSearchParams({ username: 'operator', password, csrfmiddlewaretoken: csrfToken }),
    redirect: 'manual',
  });

  expect(response.headers.getSetCookie()).toContainEqual(
    expect.stringMatching(/^sessionid=.+; Secure/),
  );
});
