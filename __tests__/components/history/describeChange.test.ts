import { type Field, formatFieldValue } from '@triplicate/form-engine';
import { describeChange } from '../../../src/components/history/describeChange';

const layout = { x: 0, y: 0, w: 12, h: 1 };
const table: Field = {
  id: 'parts',
  label: 'Parts',
  type: 'table',
  layout,
  columns: [
    { id: 'name', label: 'Name', type: 'text' },
    { id: 'qty', label: 'Qty', type: 'number' },
  ],
};
const valveRow = { id: 'a', cells: { name: 'Valve', qty: '1' } };

test('describes a changed cell with its row and column', () => {
  const change = {
    oldValue: [valveRow],
    newValue: [{ id: 'a', cells: { name: 'Valve', qty: '2' } }],
  };

  expect(describeChange(table, change, formatFieldValue)).toEqual([
    { label: 'Valve · Qty', oldText: '1', newText: '2' },
  ]);
});

test('describes a removed row with its entries', () => {
  expect(describeChange(table, { oldValue: [valveRow], newValue: null }, formatFieldValue)).toEqual(
    [{ note: 'Row removed: Valve · Qty 1' }],
  );
});

test('tells an annotated photo from an added one', () => {
  const field: Field = { id: 'photos', label: 'Photos', type: 'photo', layout };
  const photo = { id: 'a', width: 8, height: 8, byteCount: 100, annotations: [] };
  const annotations = [{ kind: 'stroke' as const, color: 'red' as const, points: [1, 1] }];
  const change = { oldValue: [photo], newValue: [{ ...photo, annotations }] };

  expect(describeChange(field, change, formatFieldValue)).toEqual([{ note: '1 photo annotated' }]);
});
