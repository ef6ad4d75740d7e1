import { expect, test } from 'vitest';
import { buildChart } from '../../src/reports/chart';
import { getDayRange } from '../../src/reports/period';

const FIRST_OF_MARCH_IN_AUCKLAND = new Date('2027-02-28T12:00:00Z');

test.each([
  ['last7Days', '2027-02-23', '2027-03-01'],
  ['last30Days', '2027-01-31', '2027-03-01'],
  ['thisMonth', '2027-03-01', '2027-03-01'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-01-01', '2027-03-01'],
])("%s is %s to %s in the organisation's time zone", (period, from, to) => {
  expect(getDayRange({ period }, 'Pacific/Auckland', FIRST_OF_MARCH_IN_AUCKLAND)).toEqual({
    from,
    to,
  });
});

test('refuses a custom period that ends before it starts', () => {
  expect(() =>
    getDayRange({ period: 'custom', from: '2027-03-02', to: '2027-03-01' }, 'UTC', new Date()),
  ).toThrow('is after');
});

test('charts a quarter by weeks that start on Monday', () => {
  const dayCounts = [
    { day: '2027-01-03', formCount: 1 },
    { day: '2027-01-04', formCount: 2 },
    { day: '2027-01-10', formCount: 3 },
  ];

  const { buckets } = buildChart(dayCounts, { from: '2027-01-01', to: '2027-03-31' });

  expect(buckets.slice(0, 2)).toEqual([
    { firstDay: '2026-12-28', formCount: 1 },
    { firstDay: '2027-01-04', formCount: 5 },
  ]);
});
