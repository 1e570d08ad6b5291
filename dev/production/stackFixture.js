/* global afterAll, beforeAll */

import { startProductionStack } from './productionStack';

/** Runs a production stack for the enclosing tests. The result is populated before they start. */
export function setUpProductionStack() {
  const stack = {};
  beforeAll(async () => {
    Object.assign(stack, await startProductionStack());
  });
  afterAll(() => stack.stop?.());
  return stack;
}
