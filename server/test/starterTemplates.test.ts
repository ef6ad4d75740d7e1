import {
  compileTemplate,
  createFollowUpValues,
  evaluateForm,
  getFields,
  getFieldState,
  getFieldValue,
  getMissingFieldIds,
  isSectionVisible,
  validateTemplate,
} from '@triplicate/form-engine';
import { expect, test } from 'vitest';
import { deliveryNote } from '../src/starterTemplates/deliveryNote';
import { safetyInspection } from '../src/starterTemplates/safetyInspection';
import { serviceReport } from '../src/starterTemplates/serviceReport';
import { STARTER_TEMPLATES } from '../src/starterTemplates/starterTemplates';
import { vehicleCheck } from '../src/starterTemplates/vehicleCheck';
import { definitionSchema } from '../src/templates/definitionSchema';

function evaluate(definition, values) {
  return evaluateForm(compileTemplate(definition), values);
}

test.each(STARTER_TEMPLATES)('$name can be published', ({ definition }) => {
  expect(validateTemplate(definition)).toEqual([]);
});

test.each(STARTER_TEMPLATES)('$name is accepted unchanged by the API schema', ({ definition }) => {
  expect(definitionSchema.parse(definition)).toEqual(definition);
});

test('the starter templates use every field type', () => {
  const types = STARTER_TEMPLATES.flatMap(({ definition }) =>
    getFields(definition).map(field => field.type),
  );

  expect(new Set(types).size).toBe(11);
});

test('the service report totals its parts', () => {
  const state = evaluate(serviceReport, {
    parts: [
      { id: 'a', cells: { qty: '1', unit_price: '38.50' } },
      { id: 'b', cells: { qty: '2.5', unit_price: '62' } },
    ],
  });

  expect(getFieldValue(state, 'total')).toBe('193.50');
});

test('the safety score ignores checks that do not apply', () => {
  const state = evaluate(safetyInspection, {
    escape_routes: 'pass',
    first_aid: 'pass',
    walkways: 'fail',
    substances: 'na',
  });

  expect(getFieldValue(state, 'score')).toBe('67');
});

test('a high safety risk cannot be answered with advice alone', () => {
  const state = evaluate(safetyInspection, { walkways: 'fail', risk: 'high' });

  expect(getFieldState(state, 'response').options.map(option => option.value)).toEqual([
    'made_safe',
    'work_stopped',
  ]);
});

test('a vehicle defect shows the Defects section', () => {
  expect(isSectionVisible(evaluate(vehicleCheck, { brakes: 'defect' }), 'defects')).toBe(true);
});

test('the next vehicle check starts from the last odometer reading', () => {
  const state = evaluate(vehicleCheck, { vehicle: 'Van 12', odometer: '48210' });

  const values = createFollowUpValues(state, state.template, {
    now: '2027-03-01T08:00:00Z',
    today: '2027-03-01',
  });

  expect(values).toMatchObject({ vehicle: 'Van 12', previous_odometer: '48210' });
});

test.each([
  ['handed_over', ['received_by', 'recipient_signature']],
  ['safe_place', ['photos']],
])('a delivery with outcome %s needs %j as proof', (outcome, expectedFieldIds) => {
  const missingFieldIds = getMissingFieldIds(evaluate(deliveryNote, { outcome }));

  expect(missingFieldIds.slice(missingFieldIds.indexOf('items') + 1)).toEqual(expectedFieldIds);
});
