import { describe, expect, test } from 'vitest';
import {
  buildStrokePath,
  createFollowUpValues,
  createInitialValues,
  evaluateForm,
  formatFieldValue,
  getAttachmentReferences,
  getLayoutRows,
  getWorkOrder,
  parseNumberInput,
} from '../src';
import {
  createField,
  createFormula,
  createPhoto,
  createTemplate,
  damageField,
  repairSections,
} from './builders';

const clock = { now: '2027-02-28T20:00:00Z', today: '2027-03-01' };

describe('parseNumberInput', () => {
  test.each([
    ['12,5', '.', '12.5'],
    ['12.5', ',', '12.5'],
    ['1.250', '.', '1.250'],
    ['0,250', '.', '0.250'],
    [' +007. ', '.', '7'],
    ['−.5', '.', '-0.5'],
    ['-0.0', '.', '0.0'],
    ['١٢٫٥', '.', '12.5'],
    ['  ', '.', null],
  ] as const)('reads "%s" with separator "%s" as %s', (text, separator, expected) => {
    expect(parseNumberInput(text, separator)).toBe(expected);
  });

  test.each([
    ['1,.2', '.'],
    ['1,250', '.'],
    ['1.250', ','],
    ['1,250.00', '.'],
    ['1 250', '.'],
    ['1e3', '.'],
    ['-', '.'],
  ] as const)('keeps "%s" with separator "%s" as typed', (text, separator) => {
    expect(parseNumberInput(text, separator)).toEqual({ invalidText: text });
  });
});

describe('formatFieldValue', () => {
  const options = { locale: 'en-GB', timeZone: 'UTC', currency: 'GBP' };

  test.each(['Pacific/Auckland', 'America/Los_Angeles', 'UTC'])(
    'shows the same day in %s',
    timeZone => {
      expect(
        formatFieldValue(createField('day', 'date'), '2027-03-01', { ...options, timeZone }),
      ).toBe('1 Mar 2027');
    },
  );

  test.each([
    [createField('a', 'number', { isCurrency: true }), '1250.5', '£1,250.50'],
    [createField('a', 'number', { decimals: 2 }), '1.005', '1.005'],
    [createField('a', 'number'), '12345678901234567890.12', '12345678901234567890.12'],
    [createFormula('a', '"007"'), '007', '007'],
    [damageField, 'yes', 'YES'],
  ])('formats case %# without changing the value', (field, value, expected) => {
    expect(formatFieldValue(field, value, options)).toBe(expected);
  });
});

test('creates default values on the local day', () => {
  const template = createTemplate([
    createField('day', 'date', { defaultValue: 'today' }),
    createField('openedAt', 'timestamp', { timestampTrigger: 'create' }),
    createField('arrivedAt', 'timestamp'),
  ]);

  expect(createInitialValues(template, clock)).toEqual({ day: '2027-03-01', openedAt: clock.now });
});

test('copies mapped values to a follow-up form, but never a signature', () => {
  const prefillMap = { total: 'labour', damage: 'notes', signature: 'signature' };
  const template = createTemplate(repairSections, { prefillMap });
  const signature = { id: 'id', signedAt: clock.now, signerName: null, lockedValuesHash: null };
  const state = evaluateForm(template, { labour: '5', damage: 'no', signature });

  expect(createFollowUpValues(state, template, clock)).toEqual({ labour: '5.00', notes: 'NO' });
});

test('trims the work order', () => {
  const template = createTemplate([createField('job', 'text')], { workOrderFieldId: 'job' });

  expect(getWorkOrder(evaluateForm(template, { job: ' WO-1\n' }))).toBe('WO-1');
});

test('lists the attachments of photo fields', () => {
  const template = createTemplate([createField('photos', 'photo')]);

  expect(getAttachmentReferences(template, { photos: [createPhoto('photo1')] })).toEqual([
    { id: 'photo1', fieldId: 'photos', kind: 'photo' },
  ]);
});

test('stacks the fields beside a tall field in one layout column', () => {
  const fields = [
    createField('lower', 'text', { layout: { x: 6, y: 1, w: 6, h: 1 } }),
    createField('tall', 'text', { layout: { x: 0, y: 0, w: 6, h: 2 } }),
    createField('upper', 'text', { layout: { x: 6, y: 0, w: 6, h: 1 } }),
  ];

  expect(getLayoutRows({ fields })).toMatchObject([
    {
      h: 2,
      columns: [{ fields: [{ id: 'tall' }] }, { fields: [{ id: 'upper' }, { id: 'lower' }] }],
    },
  ]);
});

test('builds a stroke path that ends at the last point', () => {
  expect(buildStrokePath([0, 0, 10, 0, 10, 10])).toBe('M0 0 Q10 0 10 5 L10 10');
});
