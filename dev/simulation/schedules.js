import * as fc from 'fast-check';

import { DAY_MS } from '../../src/domain/calendar';

const PHONE_COUNT = 3;

const phoneIndex = fc.nat(PHONE_COUNT - 1);
// Taken modulo the number of eligible items. A small range makes phones compete for an item.
const itemIndex = fc.nat(3);
const photoCount = fc.integer({ min: 1, max: 3 });
const networkEvents = fc.array(
  fc.constantFrom('deliver', 'deliver', 'delayReply', 'delayRequest', 'loseReply', 'loseRequest'),
  { minLength: 1, maxLength: 4 },
);
const clockOffsetMs = fc.constantFrom(0, 1, -1, 400, -400).map((dayCount) => dayCount * DAY_MS);

const defineStep = (weight, type, parameters = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...parameters }, { noNullPrototype: true }),
});

const step = fc.oneof(
  defineStep(2, 'createItem', { phoneIndex, photoCount }),
  defineStep(1, 'createInvalidItem', { phoneIndex }),
  defineStep(3, 'changePrice', { phoneIndex, itemIndex }),
  defineStep(2, 'appendNote', { phoneIndex, itemIndex }),
  defineStep(2, 'replaceCoverPhoto', { phoneIndex, itemIndex }),
  defineStep(4, 'takeOffItem', { phoneIndex, itemIndex }),
  defineStep(1, 'takeOffAllItems', { phoneIndex }),
  defineStep(3, 'undoTakeOff', { phoneIndex }),
  defineStep(4, 'relistItem', { phoneIndex, itemIndex }),
  defineStep(1, 'deleteItem', { phoneIndex, itemIndex }),
  defineStep(4, 'sellItem', { itemIndex }),
  defineStep(3, 'returnItem', { itemIndex }),
  defineStep(1, 'recordViews', { itemIndex, count: fc.nat(500) }),
  defineStep(12, 'runNetwork', { phoneIndex, networkEvents }),
  defineStep(4, 'syncPhone', { phoneIndex }),
  defineStep(2, 'deliverLateRequests', { phoneIndex }),
  defineStep(4, 'scheduleKill', { phoneIndex, writeCount: fc.nat(6) }),
  defineStep(1, 'advanceClock', { phoneIndex, durationMs: fc.nat(120_000) }),
);

/** One clock error for each phone, and the steps to run. */
export const scheduleArbitrary = fc.record({
  clockOffsetsMs: fc.array(clockOffsetMs, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  steps: fc.array(step, { maxLength: 100, size: 'max' }),
});
