import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestServer } from '../server/test/support/testServer';
import { Ledger } from './Ledger';
import { runSchedule } from './runSchedule';

const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const scheduleCount = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 60);
const seeds = Array.from({ length: scheduleCount }, (_item, index) => firstSeed + index);

const server = await createTestServer();
const totals = new Ledger();

// No timer of the app fires, so a schedule depends on its seed and not on the machine's speed.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(() => {
  vi.useRealTimers();
});
afterAll(() => {
  const lines = [...totals.eventCounts].sort().map(([name, count]) => `${name}: ${count}\n`);
  process.stdout.write(lines.join(''));
});

test.each(seeds)('schedule %d violates no invariant', async seed => {
  const { violations, trace, eventCounts } = await runSchedule(server, seed);
  eventCounts.forEach((count, name) => totals.countEvent(name, count));
  expect(violations, trace.join('\n')).toEqual([]);
});
