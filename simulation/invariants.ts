import {
  areValuesEqual,
  getFormValues,
  type FieldValue,
  type PhotoValue,
  type SignatureValue,
  type TableRow,
} from '@triplicate/form-engine';
import { isOpen } from '../dev/inMemoryServer/MemoryDatabase';
import type { AuditEntry, FormDetail } from '../src/services/api/apiTypes';
import type { Workspace } from '../src/services/workspace/Workspace';
import { describeLockedValues, getPhotoMarker, type Ledger } from './Ledger';

type EntryValues = Pick<AuditEntry, 'kind' | 'fieldId' | 'oldValue' | 'newValue'>;

/** Maps each marker in a value to its slot: the text, cell, photo or signature that holds it. */
function findSlotsByMarker(fieldId: string, value: FieldValue | null | undefined) {
  const slots: [string, string][] = [];
  if (typeof value === 'string' && /^m\d+$/.test(value)) {
    slots.push([value, fieldId]);
  } else if (value && fieldId === 'parts') {
    for (const { id, cells } of value as TableRow[]) {
      slots.push(
        ...Object.entries(cells).map(([column, cell]): [string, string] => [
          cell as string,
          `${id}.${column}`,
        ]),
      );
    }
  } else if (value && fieldId === 'photos') {
    slots.push(
      ...(value as PhotoValue[])
        .map(getPhotoMarker)
        .map((marker): [string, string] => [marker, marker]),
    );
  } else if (value && (fieldId === 'signature' || fieldId === 'witness')) {
    slots.push([(value as SignatureValue).signerName!, fieldId]);
  }
  return new Map(slots);
}

function listMarkersNotIn(
  fieldId: string,
  value: FieldValue | null,
  otherValue: FieldValue | null,
) {
  const otherSlots = findSlotsByMarker(fieldId, otherValue);
  return [...findSlotsByMarker(fieldId, value).keys()].filter(marker => !otherSlots.has(marker));
}

/** The markers that a user's edit introduced. */
export function findEntryMarkers({ kind, fieldId, oldValue, newValue }: EntryValues) {
  return kind === 'edit' ? listMarkersNotIn(fieldId, newValue, oldValue) : [];
}

function* checkEditsArrivedOnce(ledger: Ledger, forms: FormDetail[]) {
  const entries = forms.flatMap(form => form.auditEntries);
  for (const [marker, edit] of ledger.editsByMarker) {
    const matches = entries.filter(entry => findEntryMarkers(entry).includes(marker));
    if (matches.length === 0 && edit.isCommitted && !ledger.discardedMarkers.has(marker)) {
      yield `Committed edit ${marker} is lost`;
    }
    if (matches.length > 1) {
      yield `Edit ${marker} was applied ${matches.length} times`;
    }
    if (matches.some(entry => entry.userId !== edit.userId)) {
      yield `Edit ${marker} is attributed to another user`;
    }
  }
}

/**
 * An edit leaves a form's values only when a user replaces it or a merge records its displacement.
 * A merge may displace it only for a signature or for an edit that arrives later.
 */
function* checkNothingWasOverwritten({ id, values, auditEntries }: FormDetail) {
  for (const [index, entry] of auditEntries.entries()) {
    const { fieldId } = entry;
    const laterEntries = auditEntries.slice(index + 1).filter(later => later.fieldId === fieldId);
    const isReplaced = (marker: string) =>
      laterEntries.some(
        later =>
          later.kind !== 'server' &&
          listMarkersNotIn(fieldId, later.oldValue, later.newValue).includes(marker),
      );
    const isLockable = ['customer', 'photos', 'signature', 'witness'].includes(fieldId);
    for (const marker of findEntryMarkers(entry)) {
      const slot = findSlotsByMarker(fieldId, entry.newValue).get(marker);
      const hasLaterEdit = laterEntries.some(later =>
        findEntryMarkers(later).some(
          other => findSlotsByMarker(fieldId, later.newValue).get(other) === slot,
        ),
      );
      const isKept = findSlotsByMarker(fieldId, values[fieldId]).has(marker);
      if (!isKept && !(isReplaced(marker) && (isLockable || hasLaterEdit))) {
        yield `Edit ${marker} of ${fieldId} in form ${id} was overwritten`;
      }
    }
  }
}

function* checkActionsAppliedOnce(forms: FormDetail[]) {
  const notes = forms
    .flatMap(form => form.events)
    .filter(event => event.kind === 'handedOver')
    .map(event => event.comment);
  if (new Set(notes).size < notes.length) {
    yield `A hand-over was applied twice: ${notes}`;
  }
  for (const { id, events } of forms) {
    const countEvents = (kind: string) => events.filter(event => event.kind === kind).length;
    if (countEvents('submitted') > countEvents('rejected') + 1) {
      yield `Form ${id} was submitted twice`;
    }
  }
}

function* checkSignedValues(ledger: Ledger, { id, values }: FormDetail) {
  const marker = (values.signature as SignatureValue | undefined)?.signerName;
  if (marker && ledger.signedValuesByMarker.get(marker) !== describeLockedValues(values)) {
    yield `Values signed as ${marker} changed in form ${id}`;
  }
}

function* checkPhotoContents({ id, values }: FormDetail, attachments: Map<string, Buffer>) {
  for (const photo of (values.photos ?? []) as PhotoValue[]) {
    if (!attachments.get(photo.id)?.toString('latin1').endsWith(getPhotoMarker(photo))) {
      yield `Photo ${getPhotoMarker(photo)} of form ${id} has the wrong content`;
    }
  }
}

export function findServerViolations(
  ledger: Ledger,
  forms: FormDetail[],
  attachments: Map<string, Buffer>,
) {
  return [
    ...checkEditsArrivedOnce(ledger, forms),
    ...checkActionsAppliedOnce(forms),
    ...forms.flatMap(form => [
      ...checkNothingWasOverwritten(form),
      ...checkSignedValues(ledger, form),
      ...checkPhotoContents(form, attachments),
    ]),
  ];
}

/** `workspace` must be offline, so that everything it returns comes from the device. */
export async function findDeviceViolations(workspace: Workspace, forms: FormDetail[]) {
  const userId = workspace.accountStore.getState().user.id;
  const { inbox, submitted } = workspace.formsStore.getState();
  const violations: string[] = [];
  const compare = (subject: string, actual: unknown, expected: unknown) => {
    if (!areValuesEqual(actual, expected)) {
      violations.push(
        `${subject} is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}`,
      );
    }
  };
  const listIds = (items: { id: string }[]) => items.map(({ id }) => id);

  compare('pendingCount', workspace.syncStore.getState().pendingCount, 0);
  const openForms = forms.filter(form => isOpen(form) && form.assigneeId === userId);
  compare('The Inbox', listIds(inbox).sort(), listIds(openForms).sort());
  for (const { id, status } of [...inbox, ...submitted]) {
    const form = forms.find(item => item.id === id);
    const { session } = await workspace.loadFormView(id);
    const values = getFormValues(session.store.getState().formState);
    const { auditEntries } = await workspace.loadHistory(id);
    compare(`Form ${id}`, [status, values], [form?.status, form?.values]);
    compare(`The history of ${id}`, listIds(auditEntries), listIds(form?.auditEntries ?? []));
    const offlinePhotos = listIds(inbox).includes(id)
      ? ((values.photos ?? []) as PhotoValue[])
      : [];
    for (const photo of offlinePhotos) {
      await session
        .getPhotoUri(photo.id)
        .catch(() => violations.push(`Photo ${photo.id} is not cached`));
    }
  }
  return violations;
}
