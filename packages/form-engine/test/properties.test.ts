import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyFieldChange,
  applySignature,
  compileDraftTemplate,
  compileTemplate,
  diffFormValues,
  evaluateForm,
  getFieldState,
  getFormValues,
  getHiddenValueChanges,
  getSubmittedValues,
  isValueShapeValid,
  mergeFormValues,
  parseNumberInput,
  verifySignatures,
} from '../src';
import { createEdits, definitions } from './arbitraries';
import {
  createDefinition,
  createField,
  createFormula,
  evaluateFormula,
  partsTable,
  PROPERTY_OPTIONS,
  validateFormula,
} from './builders';

const TIMEOUT_MS = 120_000;

const scenarios = definitions.chain(definition => {
  const edits = createEdits(definition);
  return fc.record({ definition: fc.constant(definition), edits, local: edits, server: edits });
});

function applyEdits(state, edits) {
  return edits.reduce(
    (next, [id, value]) => applyFieldChange(next.template, next, id, value),
    state,
  );
}

function createBaseState({ definition, edits }) {
  return applyEdits(evaluateForm(compileTemplate(definition), {}), edits);
}

function getFieldStates(state) {
  return state.template.fields.map(field => getFieldState(state, field.id));
}

function testProperty(name, arbitrary, check) {
  test(name, () => fc.assert(fc.property(arbitrary, check), PROPERTY_OPTIONS), TIMEOUT_MS);
}

testProperty('incremental evaluation equals full evaluation', scenarios, scenario => {
  const state = createBaseState(scenario);
  const [fieldId, value] = scenario.local[0] ?? ['n0', null];

  const fullState = evaluateForm(state.template, { ...getFormValues(state), [fieldId]: value });

  expect(getFieldStates(applyEdits(state, [[fieldId, value]]))).toEqual(getFieldStates(fullState));
});

testProperty('clearing hidden values changes no visible value', scenarios, scenario => {
  const state = createBaseState(scenario);

  const submittedState = evaluateForm(state.template, getSubmittedValues(state));

  expect(getFormValues(submittedState)).toEqual(getSubmittedValues(state));
});

testProperty('the hidden value changes are all that a submit changes', scenarios, scenario => {
  const state = createBaseState(scenario);

  const submitChanges = diffFormValues(getFormValues(state), getSubmittedValues(state));

  expect(getHiddenValueChanges(state)).toEqual(submitChanges);
});

testProperty('a merge with an unchanged side equals the other side', scenarios, scenario => {
  const baseState = createBaseState(scenario);
  const base = getFormValues(baseState);
  const server = getFormValues(applyEdits(baseState, scenario.server));

  const { values, displacedValues } = mergeFormValues(baseState.template, base, base, server);

  expect({ values, displacedValues }).toEqual({ values: server, displacedValues: [] });
});

testProperty('a signature stays valid through any merge', scenarios, scenario => {
  const baseState = createBaseState(scenario);
  const { template } = baseState;
  const signature = { id: 'id', signedAt: '2027-03-01T10:00:00Z', signerName: null };
  const localState = applyEdits(baseState, scenario.local);
  const serverState = applySignature(
    template,
    applyEdits(baseState, scenario.server),
    'signature',
    signature,
  );

  const [base, local, server] = [baseState, localState, serverState].map(getFormValues);

  expect(verifySignatures(mergeFormValues(template, base, local, server).state)).toEqual([]);
});

const FRAGMENTS =
  'a b name due damage yes parts.qty result IF( SUM( ROUND( ( ) , + - * / = <> > AND OR 0 1.5 "" "x" "';
const sources = fc.oneof(
  fc.fullUnicodeString({ minLength: 1 }),
  fc
    .array(fc.constantFrom(...FRAGMENTS.split(' ')), { minLength: 1 })
    .map(parts => parts.join(' ')),
);

testProperty('arbitrary text either evaluates or gives one template issue', sources, source => {
  const issues = validateFormula(source);

  expect(issues.length).toBeLessThanOrEqual(1);
  if (issues.length === 0) {
    expect(evaluateFormula(source, { a: '2' }).issue).toBeNull();
  }
});

testProperty('a draft with arbitrary formulas can be edited', fc.tuple(sources, sources), pair => {
  const fields = [createField('a', 'number'), createFormula('b', pair[0])];
  const template = compileDraftTemplate(
    createDefinition([...fields, createFormula('result', pair[1])]),
  );

  expect(getFormValues(applyEdits(evaluateForm(template, {}), [['a', '1']])).a).toBe('1');
});

testProperty('arbitrary JSON is a valid value or has an issue', fc.jsonValue(), value => {
  const types = ['text', 'number', 'date', 'checkbox', 'photo', 'signature', 'gps'] as const;
  for (const field of [...types.map(type => createField('parts', type)), partsTable]) {
    const template = compileTemplate(createDefinition([field]));

    const { storedValue, issue } = getFieldState(evaluateForm(template, { parts: value }), 'parts');

    expect(storedValue === null || isValueShapeValid(field, storedValue) || issue !== null).toBe(
      true,
    );
  }
});

testProperty(
  'typed text never becomes other digits',
  fc.stringOf(fc.constantFrom(...'0123456789.,- ')),
  text => {
    const result = parseNumberInput(text, '.');

    if (typeof result === 'string') {
      expect(Number(result)).toBe(Number(text.replace(',', '.')) + 0);
    } else {
      expect(result).toEqual(text.trim() === '' ? null : { invalidText: text });
    }
  },
);
