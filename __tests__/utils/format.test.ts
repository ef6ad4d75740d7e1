import { formatAge, formatDate, formatRelativeDay } from '../../src/utils/format';

const now = new Date(2027, 2, 1, 0, 30);

test('formats a date as the calendar day that was entered', () => {
  const expectedText = new Date(2027, 2, 1).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  expect(formatDate('2027-03-01')).toBe(expectedText);
});

test.each([
  ['2027-02-28', 'yesterday'],
  ['2027-03-01', 'today'],
  ['2027-03-02', 'tomorrow'],
])('describes %s as %s', (date, expectedText) => {
  expect(formatRelativeDay(date, now)).toBe(expectedText);
});

test.each([
  [-5, 'Just now'],
  [12, '12 min'],
  [150, '2 h'],
  [1500, '1 day'],
])('formats an age of %i minutes as "%s"', (minuteCount, expectedText) => {
  const timestamp = new Date(now.getTime() - minuteCount * 60_000).toISOString();

  expect(formatAge(timestamp, now)).toBe(expectedText);
});
