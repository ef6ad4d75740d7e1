import { getFields, validateTemplate } from '@triplicate/form-engine';
import { moveRect } from '../../src/utils/pageRects';
import { addPageField, addPaperForm, setPageRect } from '../../src/utils/paperEdits';
import { createField } from '../../src/utils/templateEdits/fieldEdits';
import { createBlankDefinition } from '../../src/utils/templateEdits/sectionEdits';

const PAGE = { width: 612, height: 792 };

function createRect(x, y) {
  return { x, y, width: 100, height: 20 };
}

function importFields(fields, definition = createBlankDefinition()) {
  const pageFields = fields.map((field, index) => ({ key: `${index}`, type: 'text', ...field }));
  return addPaperForm(definition, { id: 'document', pages: [{ ...PAGE, fields: pageFields }] });
}

function getIds(definition) {
  return getFields(definition).map(field => field.id);
}

test('orders fields by line, although the boxes of a line start at different heights', () => {
  const definition = importFields([
    { label: 'Notes', pageRect: createRect(50, 200) },
    { label: 'Date', pageRect: createRect(300, 98) },
    { label: 'Name', pageRect: createRect(50, 101) },
  ]);

  expect(getIds(definition)).toEqual(['name', 'date', 'notes']);
});

test('gives repeated labels distinct labels and ids', () => {
  const definition = importFields(
    [0, 30].map(y => ({ label: '2.a. Qty', pageRect: createRect(0, y) })),
  );

  expect(getFields(definition)).toMatchObject([
    { id: 'qty', label: '2.a. Qty' },
    { id: 'qty_2', label: '2.a. Qty 2' },
  ]);
});

test.each([1, 5, 7, 13])(
  'lays out a line of %i boxes as a template that can be published',
  count => {
    const fields = Array.from({ length: count }, (_, x) => ({
      label: 'Box',
      pageRect: createRect(x, 0),
    }));

    expect(validateTemplate(importFields(fields))).toEqual([]);
  },
);

test('repeats the answer in a second box of the same PDF field', () => {
  const definition = importFields(
    [0, 30].map(y => ({ key: 'a', label: 'Name', pageRect: createRect(0, y) })),
  );

  expect(getFields(definition)[1]).toMatchObject({ type: 'calculated', formula: 'name' });
});

test('keeps the fields of an earlier import', () => {
  const fields = [{ label: 'Name', pageRect: createRect(0, 0) }];

  expect(getIds(importFields(fields, importFields(fields)))).toEqual(['name', 'name_2']);
});

test('puts a field without a position where it covers no other', () => {
  const definition = importFields([{ label: 'Name', pageRect: createRect(36, 36) }]);

  const edited = addPageField(
    definition,
    definition.sections[0].id,
    createField(definition, 'date'),
  );

  expect(getFields(edited)[1].pageRect.y).toBeGreaterThanOrEqual(56);
});

test('moves the boxes of the options with their field', () => {
  const options = [
    { value: 'day', label: 'Day', pageRect: { x: 10, y: 0, width: 10, height: 10 } },
  ];
  const definition = importFields([
    { label: 'Shift', type: 'option', options, pageRect: createRect(0, 0) },
  ]);

  const edited = setPageRect(definition, 'shift', createRect(40, 50));

  expect(getFields(edited)[0].options[0].pageRect).toEqual({ x: 50, y: 50, width: 10, height: 10 });
});

test('keeps a moved box on the page', () => {
  expect(moveRect(createRect(10, 10), { x: 9999, y: -9999 }, PAGE)).toEqual(createRect(512, 0));
});
