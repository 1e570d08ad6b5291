import * as fc from 'fast-check';

import {
  listExpectedEffects,
  listSalesAfterWithdrawal,
  listServerEffects,
  listUnlistedSaleEvents,
} from './oracles';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedules';
import { startTestServer } from '../harness/testServer';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 12);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SHOULD_SHRINK = process.env.SIMULATION_SHRINK === '1';
const TIMEOUT_MS = (SCHEDULE_COUNT + 60) * 60_000;

// The properties share a seed, so each schedule runs once and all four judge its result.
const resultsBySchedule = new Map();
let server;

function checkProperty(assertResult) {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const key = JSON.stringify(schedule);
    if (!resultsBySchedule.has(key))
      resultsBySchedule.set(key, await runSchedule(server, schedule));
    assertResult(resultsBySchedule.get(key));
  });
  return fc.assert(property, {
    seed: SEED,
    numRuns: SCHEDULE_COUNT,
    unbiased: true,
    endOnFailure: !SHOULD_SHRINK,
    includeErrorInReport: true,
  });
}

function printTotals() {
  const sumResults = (getCount) =>
    [...resultsBySchedule.values()].reduce((total, result) => total + getCount(result), 0);
  const totals = {
    operations: sumResults(({ actions }) => actions.length),
    refusals: sumResults(
      ({ phoneStates }) => phoneStates.flatMap((state) => state.refusals).length,
    ),
    sales: sumResults(({ sales }) => sales.length),
    kills: sumResults(({ killCount }) => killCount),
  };
  process.stdout.write(`Simulation totals: ${JSON.stringify(totals)}\n`);
}

jest.setTimeout(TIMEOUT_MS);

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(async () => {
  printTotals();
  await server.stop();
});

it('every phone ends equal to the server', () =>
  checkProperty(({ serverState, phoneStates }) => {
    const visibleItems = serverState.items.filter(({ deleted }) => !deleted);
    for (const { items, viewCounts, operations } of phoneStates) {
      const itemViews = [...viewCounts].flatMap(([weekStart, counts]) =>
        [...counts].map(([itemId, count]) => ({ itemId, weekStart, count })),
      );
      expect(new Set(items)).toEqual(new Set(visibleItems));
      expect(new Set(itemViews)).toEqual(new Set(serverState.itemViews));
      expect(operations).toEqual([]);
    }
  }));

it('every action was applied once or reported to the dealer', () =>
  checkProperty((result) => {
    expect(listServerEffects(result)).toEqual(listExpectedEffects(result));
  }));

it('every photo arrived', () =>
  checkProperty(({ serverState }) => {
    const photos = serverState.items.flatMap((item) => (item.deleted ? [] : item.photos));
    expect(photos.filter(({ blobKey }) => blobKey === null)).toEqual([]);
  }));

it('no item was sold while off shelf', () =>
  checkProperty((result) => {
    expect(listSalesAfterWithdrawal(result)).toEqual([]);
    expect(listUnlistedSaleEvents(result)).toEqual([]);
  }));
