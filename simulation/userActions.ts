import {
  getFieldValue,
  getFormValues,
  isFieldLocked,
  setTableCell,
  type PhotoValue,
  type TableRow,
} from '@triplicate/form-engine';
import { DRAWING } from '../__tests__/support/sync/jobSheet';
import { createSampleJpeg } from '../dev/standIns/createSampleJpeg';
import type { StoredEditSession, Workspace } from '../src/services/workspace/Workspace';
import { findEntryMarkers } from './invariants';
import { describeLockedValues, type Ledger, type RecordedEdit } from './Ledger';
import type { Random } from './Random';
import type { SimulatedDevice } from './SimulatedDevice';

const SAMPLE_JPEG = createSampleJpeg(1);

export interface ActionContext {
  device: SimulatedDevice;
  workspace: Workspace;
  random: Random;
  ledger: Ledger;
  otherUserId: string;
}

interface EditContext extends ActionContext {
  editor: StoredEditSession;
  formId: string;
}

const getState = ({ editor }: EditContext) => editor.store.getState().formState;

function canEdit(context: EditContext, fieldId: string) {
  return !context.editor.store.getState().isReadOnly && !isFieldLocked(getState(context), fieldId);
}

function recordEdit(
  { workspace, ledger }: EditContext,
  marker: string,
  kind: RecordedEdit['kind'],
) {
  const edit = { kind, userId: workspace.accountStore.getState().user.id, isCommitted: false };
  ledger.editsByMarker.set(marker, edit);
  ledger.trace.push(`  wrote ${marker} (${kind})`);
  void workspace.saveNow().then(isStored => (edit.isCommitted = isStored));
}

/** The entry is left to the next commit, or to the recovery after a restart. */
function typeValue(context: EditContext, fieldId: string, value: string | TableRow[]) {
  context.editor.commitEdits();
  // The first keystroke stores the whole form, and the second only its changed values.
  if (typeof value === 'string' && value.length > 1) {
    context.editor.setValue(fieldId, value.charAt(0));
  }
  context.editor.setValue(fieldId, value);
}

const EDIT_ACTIONS = {
  typeText(context: EditContext) {
    const fieldId = context.random.drawItem(['customer', 'notes'])!;
    if (canEdit(context, fieldId)) {
      const { marker } = context.ledger.createMarker();
      typeValue(context, fieldId, marker);
      recordEdit(context, marker, 'text');
    }
  },
  typeNumber: (context: EditContext) =>
    typeValue(context, 'hours', String(context.random.drawInteger(9))),
  tickCheckbox: ({ editor, random }: EditContext) =>
    editor.setValue('callback', random.drawBoolean(0.5)),
  typeCell(context: EditContext) {
    const { random, ledger } = context;
    const { marker } = ledger.createMarker();
    const storedRows = (getFieldValue(getState(context), 'parts') ?? []) as TableRow[];
    const isNewRow = storedRows.length === 0 || random.drawBoolean(0.25);
    const rows = isNewRow ? [...storedRows, { id: `row-${marker}`, cells: {} }] : storedRows;
    const row = isNewRow ? rows.at(-1) : random.drawItem(rows);
    typeValue(
      context,
      'parts',
      setTableCell(rows, row!.id, random.drawItem(['name', 'bin'])!, marker),
    );
    recordEdit(context, marker, 'cell');
  },
  async addPhoto(context: EditContext) {
    const { marker, markerNumber } = context.ledger.createMarker();
    context.device.standIn.memory.pickerCache.set(
      marker,
      Buffer.concat([SAMPLE_JPEG, Buffer.from(marker)]),
    );
    const result = await context.editor.addPhoto('photos', {
      uri: marker,
      width: markerNumber,
      height: 1,
    });
    if (result.status === 'added') {
      recordEdit(context, marker, 'photo');
    }
  },
  removePhoto(context: EditContext) {
    const photo = context.random.drawItem(
      (getFieldValue(getState(context), 'photos') ?? []) as PhotoValue[],
    );
    if (photo) {
      context.editor.removePhoto('photos', photo.id);
    }
  },
  async sign(context: EditContext) {
    const { editor, random, ledger } = context;
    const fieldId = random.drawBoolean(0.8) ? 'signature' : 'witness';
    const { marker } = ledger.createMarker();
    const shownValues = describeLockedValues(getFormValues(getState(context)));
    const isSaved = await editor.saveSignature(fieldId, DRAWING, marker).then(
      () => true,
      () => false,
    );
    if (isSaved) {
      ledger.signedValuesByMarker.set(marker, shownValues);
      recordEdit(context, marker, 'signature');
    }
  },
  clearSignature: ({ editor }: EditContext) => editor.clearSignature('signature'),
  async submit({ workspace, device, formId }: EditContext) {
    await workspace.submitForm(formId);
    device.closeEditor();
  },
  async handOver({ workspace, device, formId, otherUserId, ledger }: EditContext) {
    await workspace.handOverForm(formId, otherUserId, ledger.createMarker().marker);
    device.closeEditor();
  },
  async deleteForm({ workspace, device, editor, ledger }: EditContext) {
    editor.commitEdits();
    const { formId } = editor.identityStore.getState();
    const { auditEntries } = await workspace.loadHistory(formId);
    if ((await workspace.deleteForm(formId)).status === 'queued') {
      auditEntries.flatMap(findEntryMarkers).forEach(marker => ledger.discardedMarkers.add(marker));
    }
    device.closeEditor();
  },
};

export type EditWeights = Record<keyof typeof EDIT_ACTIONS, number>;

/** Schedules in which forms rarely leave the Inbox are the ones that merge often. */
export function drawEditWeights(random: Random): EditWeights {
  const departureWeight = random.drawItem([1, 3, 10])!;
  return {
    typeText: 35,
    typeNumber: 4,
    tickCheckbox: 2,
    typeCell: 15,
    addPhoto: 9,
    removePhoto: 2,
    sign: random.drawItem([2, 12])!,
    clearSignature: 4,
    submit: departureWeight,
    handOver: departureWeight,
    deleteForm: departureWeight / 3,
  };
}

/** Opens a form from the Inbox, or a new one. A pending form is sometimes taken back. */
async function openForm({ device, workspace, random }: ActionContext) {
  device.closeEditor();
  const { inbox } = workspace.formsStore.getState();
  const listedForm = random.drawBoolean(0.03) ? undefined : random.drawItem(inbox);
  const [template] = workspace.accountStore.getState().templates;
  const formId = listedForm?.id ?? (template && (await workspace.createDraft(template.id)));
  if (formId && random.drawBoolean(0.5)) {
    workspace.reopenForm(formId);
  }
  device.editor = formId ? await workspace.openEditSession(formId) : null;
}

export async function performEditAction(context: ActionContext, weights: EditWeights) {
  const { device, random, ledger } = context;
  if (!device.editor || device.editor.store.getState().isReadOnly || random.drawBoolean(0.15)) {
    await openForm(context);
  }
  const { editor } = device;
  if (editor && !editor.store.getState().isReadOnly) {
    const name = random.drawWeightedKey(weights);
    const { formId } = editor.identityStore.getState();
    ledger.trace.push(`${device.name} ${name} ${formId}`);
    await EDIT_ACTIONS[name]({ ...context, editor, formId });
  }
}
