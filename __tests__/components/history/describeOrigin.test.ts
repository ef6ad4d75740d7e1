import { describeEventOrigin } from '../../../src/components/history/describeOrigin';
import { formatDateTime } from '../../../src/utils/format';

const RECEIVED_AT = '2027-01-10T17:00:00Z';
const origin = { at: '2027-01-10T09:00:00Z', lat: null, lon: null, accuracyM: null };

test("shows the device's time of an offline step, then its receipt", () => {
  expect(describeEventOrigin({ at: RECEIVED_AT, details: origin })).toBe(
    `${formatDateTime(origin.at)} · No location · Received ${formatDateTime(RECEIVED_AT)}`,
  );
});

test("shows the server's time of a step without an origin", () => {
  expect(describeEventOrigin({ at: RECEIVED_AT, details: {} })).toBe(formatDateTime(RECEIVED_AT));
});

test('marks a queued step without an origin as not synced', () => {
  expect(describeEventOrigin({ at: null, details: {} })).toBe('Not synced yet');
});
