import { describe, expect, test } from 'vitest';
import {
  applyFieldChange,
  applySignature,
  applyTimestamps,
  evaluateForm,
  getFieldValue,
  getFormValues,
  getLockedFieldIds,
  getSignedAt,
  getSigningBlockerIds,
  getSubmittedValues,
  hashLockedValues,
  isFormLocked,
  verifySignatures,
} from '../src';
import { createField, createSection, createTemplate, repairTemplate } from './builders';

const SIGNED_AT = '2027-03-01T10:00:00Z';

function signForm(state, fieldId = 'signature', signedAt = SIGNED_AT) {
  return applySignature(state.template, state, fieldId, {
    id: fieldId,
    signedAt,
    signerName: 'Jo',
  });
}

describe('lock set', () => {
  test('covers what a locked formula and its visibility depend on', () => {
    expect(getLockedFieldIds(repairTemplate)).toEqual(['labour', 'damage', 'repair', 'total']);
  });

  test('covers what decides the visibility of the signature', () => {
    const template = createTemplate([
      createSection('main', [createField('isPresent', 'checkbox')]),
      createSection('signOff', [createField('signature', 'signature')], 'isPresent'),
    ]);

    expect(getLockedFieldIds(template)).toEqual(['isPresent']);
  });

  test('covers what requiredIf depends on, but never a signature', () => {
    const fields = [
      createField('urgent', 'checkbox'),
      createField('reason', 'text', { requiredIf: 'urgent AND signature = ""' }),
      createField('signature', 'signature'),
    ];
    const template = createTemplate(fields, { signLockedFieldIds: ['reason', 'signature'] });

    expect(getLockedFieldIds(template)).toEqual(['urgent', 'reason']);
  });

  test('covers the inputs of a formula that reads a submit timestamp, but not its result', () => {
    const fields = [
      createField('due', 'timestamp'),
      createField('sentOn', 'timestamp', { timestampTrigger: 'submit' }),
      createField('status', 'calculated', { formula: 'IF(sentOn > due, "Late", "On time")' }),
    ];

    expect(getLockedFieldIds(createTemplate(fields, { signLockedFieldIds: ['status'] }))).toEqual([
      'due',
    ]);
  });

  test('blocks signing while a locked field is missing', () => {
    expect(getSigningBlockerIds(evaluateForm(repairTemplate, { damage: 'yes' }))).toEqual([
      'repair',
    ]);
  });
});

describe('verification', () => {
  const signedState = signForm(
    evaluateForm(repairTemplate, { labour: '100', damage: 'no', repair: '400' }),
  );

  test('holds after hidden values are cleared on submit', () => {
    const submittedState = evaluateForm(repairTemplate, getSubmittedValues(signedState));

    expect(verifySignatures(submittedState)).toEqual([]);
  });

  test('holds after an unlocked field changes', () => {
    expect(verifySignatures(applyFieldChange(repairTemplate, signedState, 'notes', 'x'))).toEqual(
      [],
    );
  });

  test('fails after a locked value changes', () => {
    const state = applyFieldChange(repairTemplate, signedState, 'labour', '101');

    expect(verifySignatures(state)).toEqual(['signature']);
  });

  test('ignores the order of keys, which jsonb changes', () => {
    const template = createTemplate([createField('site', 'gps')], { signLockedFieldIds: ['site'] });
    const site = { lat: 53.8, lon: -1.5, accuracyM: 5, capturedAt: SIGNED_AT };
    const reorderedSite = Object.fromEntries(Object.entries(site).reverse()) as typeof site;

    expect(hashLockedValues(evaluateForm(template, { site: reorderedSite }))).toBe(
      hashLockedValues(evaluateForm(template, { site })),
    );
  });
});

describe('several signatures and timestamps', () => {
  const template = createTemplate(
    [
      createField('signedOn', 'timestamp', { timestampTrigger: 'sign', required: true }),
      createField('sentOn', 'timestamp', { timestampTrigger: 'submit' }),
      createField('engineer', 'signature', { locksForm: false }),
      createField('signature', 'signature'),
      createField('witness', 'signature'),
    ],
    { signLockedFieldIds: ['signedOn', 'sentOn'] },
  );
  const emptyState = evaluateForm(template, {});
  const twiceSignedState = signForm(signForm(emptyState), 'witness', '2027-03-01T11:00:00Z');

  test('is not locked by a non-locking signature', () => {
    expect(isFormLocked(signForm(emptyState, 'engineer'))).toBe(false);
  });

  test('takes signedAt from the first locking signature', () => {
    expect(getSignedAt(twiceSignedState)).toBe(SIGNED_AT);
  });

  test('does not let an empty sign timestamp block signing', () => {
    expect(getSigningBlockerIds(emptyState)).toEqual([]);
  });

  test('keeps a locked sign timestamp on the second signature', () => {
    expect(getFieldValue(twiceSignedState, 'signedOn')).toBe(SIGNED_AT);
  });

  test('sets a submit timestamp without invalidating the signatures', () => {
    const state = applyTimestamps(template, twiceSignedState, 'submit', '2027-03-02T00:00:00Z');

    expect([getFormValues(state).sentOn, verifySignatures(state)]).toEqual([
      '2027-03-02T00:00:00Z',
      [],
    ]);
  });
});
