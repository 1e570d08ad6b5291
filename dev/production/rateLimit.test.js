import { setUpProductionStack } from './stackFixture';

// This test uses up the loopback address's limit, so it has a stack of its own.
const stack = setUpProductionStack();

it('admits 60 concurrent sign-in requests across workers, whatever X-Forwarded-For claims', async () => {
  const requests = Array.from({ length: 70 }, (_, index) =>
    fetch(`${stack.apiUrl}/auth/code`, {
      method: 'POST',
      headers: { 'X-Forwarded-For': `192.0.2.${index}` },
    }),
  );

  const statuses = (await Promise.all(requests)).map((response) => response.status);

  expect(statuses.sort()).toEqual([...Array(60).fill(400), ...Array(10).fill(429)]);
});
