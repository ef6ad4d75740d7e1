import { randomUUID } from 'node:crypto';
import {
  applyFieldChange,
  applySignature,
  applyTimestamps,
  createInitialValues,
  evaluateForm,
  getChangedFields,
  getFormValues,
  type Annotation,
  type CellValue,
  type FormState,
  type FormValues,
  type PhotoValue,
  type SignatureDrawing,
  type TableRow,
} from '@triplicate/form-engine';
import sharp from 'sharp';
import type { Schemas } from '../../src/services/api/apiTypes';
import { readFormClock } from '../../src/services/forms/readFormClock';
import { SAMPLE_POSITION } from '../standIns/location';
import { drawSamplePhoto, SAMPLE_PHOTO_SIZE } from '../standIns/samplePhotos';
import { createSampleStrokes } from '../standIns/sampleStrokes';
import type { TestUser } from './organisation';
import type { PublishedTemplate } from './templates';

const VISIT_DURATION_MS = 40 * 60_000;
const EDIT_INTERVAL_MS = 70_000;
const PAD_SIZE = { width: 600, height: 220 };

const jpegsByIndex = new Map<number, Buffer>();

async function getSampleJpeg(index: number): Promise<Buffer> {
  const jpeg =
    jpegsByIndex.get(index) ??
    (await sharp(Buffer.from(drawSamplePhoto(index)))
      .jpeg()
      .toBuffer());
  jpegsByIndex.set(index, jpeg);
  return jpeg;
}

export function createRows(...rows: Record<string, CellValue>[]): TableRow[] {
  return rows.map(cells => ({ id: randomUUID(), cells }));
}

/** Fills in a new form and sends it through the API, with the audit trail that a device makes. */
export class FormFiller {
  readonly id = randomUUID();
  private readonly createdAt = new Date(Date.now() - VISIT_DURATION_MS);
  private readonly auditEntries: Schemas['AuditEntryInput'][] = [];
  private editCount = 0;
  private state: FormState;

  constructor(
    private readonly user: TestUser,
    private readonly template: PublishedTemplate,
    values: FormValues = {},
  ) {
    const clock = { ...readFormClock(), now: this.createdAt.toISOString() };
    this.state = evaluateForm(template.compiled, {});
    this.setValues({ ...createInitialValues(template.compiled, clock), ...values });
  }

  setValues(values: FormValues): void {
    for (const [fieldId, value] of Object.entries(values)) {
      this.commitState(applyFieldChange(this.template.compiled, this.state, fieldId, value));
    }
  }

  captureLocation(fieldId: string): void {
    this.setValues({ [fieldId]: { ...SAMPLE_POSITION, capturedAt: this.getEditTime() } });
  }

  /** `sampleIndex` selects the picture; see `drawSamplePhoto`. */
  async setPhotos(
    fieldId: string,
    samples: { sampleIndex: number; annotations?: Annotation[] }[],
  ): Promise<void> {
    const photos: PhotoValue[] = [];
    for (const { sampleIndex, annotations = [] } of samples) {
      const jpeg = await getSampleJpeg(sampleIndex);
      const id = await this.uploadAttachment(fieldId, 'photo', jpeg);
      photos.push({ id, ...SAMPLE_PHOTO_SIZE, byteCount: jpeg.length, annotations });
    }
    this.setValues({ [fieldId]: photos });
  }

  async sign(fieldId: string, signerName: string): Promise<void> {
    const strokes = createSampleStrokes(signerName.length).map(points =>
      points.flatMap(([x, y]) => [x * PAD_SIZE.width, y * PAD_SIZE.height].map(Math.round)),
    );
    const drawing: SignatureDrawing = { ...PAD_SIZE, strokes };
    const id = await this.uploadAttachment(
      fieldId,
      'signature',
      Buffer.from(JSON.stringify(drawing)),
    );
    const signature = { id, signerName, signedAt: this.getEditTime() };
    this.commitState(applySignature(this.template.compiled, this.state, fieldId, signature));
  }

  async save(): Promise<void> {
    await this.user.api.post('/forms/{id}/save', {
      path: { id: this.id },
      body: this.createWrite(),
    });
  }

  async handOver(recipient: TestUser, note: string): Promise<void> {
    const body = { ...this.createWrite(), recipientId: recipient.id, note };
    await this.user.api.post('/forms/{id}/handover', { path: { id: this.id }, body });
  }

  async submit(): Promise<void> {
    this.commitState(
      applyTimestamps(this.template.compiled, this.state, 'submit', this.getEditTime()),
    );
    await this.user.api.post('/forms/{id}/submit', {
      path: { id: this.id },
      body: this.createWrite(),
    });
  }

  private getEditTime(): string {
    return new Date(
      Math.min(Date.now(), +this.createdAt + this.editCount * EDIT_INTERVAL_MS),
    ).toISOString();
  }

  private commitState(state: FormState): void {
    this.editCount += 1;
    for (const change of getChangedFields(this.state, state)) {
      const sequence = this.auditEntries.length;
      const at = this.getEditTime();
      this.auditEntries.push({
        id: randomUUID(),
        sequence,
        kind: 'edit',
        at,
        ...SAMPLE_POSITION,
        ...change,
      });
    }
    this.state = state;
  }

  private async uploadAttachment(
    fieldId: string,
    kind: 'photo' | 'signature',
    bytes: Uint8Array,
  ): Promise<string> {
    const id = randomUUID();
    const contentType = kind === 'photo' ? 'image/jpeg' : 'application/json';
    await this.user.api.upload('/attachments', {
      query: { id, formId: this.id, fieldId, kind },
      bytes,
      contentType,
    });
    return id;
  }

  private createWrite(): Schemas['FormWrite'] {
    return {
      operationId: randomUUID(),
      syncRev: 0,
      templateId: this.template.id,
      templateVersion: this.template.version,
      createdAt: this.createdAt.toISOString(),
      values: getFormValues(this.state),
      auditEntries: this.auditEntries,
    };
  }
}
