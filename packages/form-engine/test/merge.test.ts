import { expect, test } from 'vitest';
import { applySignature, evaluateForm, getFormValues, mergeFormValues, setTableCell } from '../src';
import { createField, createPhoto, createTemplate, partsTable, repairTemplate } from './builders';

const listTemplate = createTemplate([partsTable, createField('photos', 'photo')]);
const rows = [
  { id: 'row1', cells: { qty: '1', price: '2' } },
  { id: 'row2', cells: { qty: '3' } },
];

function mergeParts(local, server) {
  return mergeFormValues(listTemplate, { parts: rows }, { parts: local }, { parts: server });
}

function signValues(values, id) {
  const signature = { id, signedAt: '2027-03-01T10:00:00Z', signerName: null };
  const state = evaluateForm(repairTemplate, values);
  return getFormValues(applySignature(repairTemplate, state, 'signature', signature));
}

test('keeps changes to different fields and recalculates', () => {
  expect(mergeFormValues(repairTemplate, {}, { notes: 'x' }, { labour: '5' })).toMatchObject({
    values: { notes: 'x', labour: '5', total: '5.00' },
    displacedValues: [],
  });
});

test('lets the local value win a conflict and reports the server value', () => {
  expect(mergeFormValues(repairTemplate, {}, { notes: 'a' }, { notes: 'b' })).toMatchObject({
    values: { notes: 'a' },
    displacedValues: [
      { fieldId: 'notes', side: 'server', reason: 'conflict', displacedValue: 'b', keptValue: 'a' },
    ],
  });
});

test('merges two cells of one row', () => {
  const result = mergeParts(
    setTableCell(rows, 'row1', 'qty', '5'),
    setTableCell(rows, 'row1', 'price', '4'),
  );

  expect(result).toMatchObject({
    values: { parts: [{ cells: { qty: '5', price: '4', amount: '20.00' } }, rows[1]] },
    displacedValues: [],
  });
});

test('keeps a local row edit although the server deleted the row', () => {
  expect(mergeParts(setTableCell(rows, 'row2', 'qty', '9'), [rows[0]])).toMatchObject({
    values: { parts: [{ id: 'row1' }, { id: 'row2', cells: { qty: '9' } }] },
  });
});

test('merges photo additions and removals by id', () => {
  const [first, second, third] = ['first', 'second', 'third'].map(createPhoto);

  expect(
    mergeFormValues(
      listTemplate,
      { photos: [first] },
      { photos: [first, second] },
      { photos: [third] },
    ),
  ).toMatchObject({ values: { photos: [second, third] } });
});

test('lets the locked values of the side that signed win', () => {
  const base = { labour: '1' };

  expect(
    mergeFormValues(repairTemplate, base, { labour: '2', notes: 'x' }, signValues(base, 'server')),
  ).toMatchObject({
    values: { labour: '1', notes: 'x', signature: { id: 'server' } },
    displacedValues: [{ fieldId: 'labour', side: 'local', reason: 'signature' }],
  });
});

test('keeps a new signature although the other side cleared the old one', () => {
  const base = signValues({ labour: '1' }, 'old');

  expect(
    mergeFormValues(repairTemplate, base, { labour: '1' }, signValues({ labour: '3' }, 'new')),
  ).toMatchObject({ values: { labour: '3', signature: { id: 'new' } } });
});

test('refuses to merge when both sides have signed', () => {
  expect(mergeFormValues(repairTemplate, {}, signValues({}, 'a'), signValues({}, 'b'))).toEqual({
    status: 'bothSigned',
  });
});
