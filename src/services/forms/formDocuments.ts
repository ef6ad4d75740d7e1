import type { AuditEntryInput } from '../api/apiTypes';
import type { DocumentStore } from '../storage/DocumentStore';
import { Partition, PARTITIONS_PREFIX } from '../storage/Partition';
import { isUnsynced, type LocalForm } from './LocalForm';
import { applyValueEdits, findValueEdits, type ValueEdits } from './valueEdits';

const AUDIT_CHUNK_SIZE = 50;

/** Audit entries have their own keys, so that a keystroke does not rewrite them. */
type FormDocument = Omit<LocalForm, 'auditEntries'> & { auditChunkCount: number };

function countChunks(entries: AuditEntryInput[]): number {
  return Math.ceil(entries.length / AUDIT_CHUNK_SIZE);
}

function getChunk(entries: AuditEntryInput[], chunkIndex: number): AuditEntryInput[] {
  return entries.slice(chunkIndex * AUDIT_CHUNK_SIZE, (chunkIndex + 1) * AUDIT_CHUNK_SIZE);
}

/** Reads and writes the forms of one partition. */
export class FormDocuments {
  /** The form that was last written whole. Further keystrokes in it write only their values. */
  private lastWrittenForm: LocalForm | null = null;

  constructor(
    private readonly documents: DocumentStore,
    private readonly partition: Partition,
  ) {}

  async readForms(): Promise<LocalForm[]> {
    const formKeys = this.documents.listKeys(this.partition.formKeyPrefix);
    const formDocuments = await this.documents.readDocuments<FormDocument>(formKeys);
    const storedForms = formDocuments.filter(document => document !== null);
    const chunkKeys = storedForms.flatMap(({ id, auditChunkCount }) =>
      Array.from({ length: auditChunkCount }, (_item, chunkIndex) =>
        this.partition.getAuditChunkKey(id, chunkIndex),
      ),
    );
    const chunks = await this.documents.readDocuments<AuditEntryInput[]>(chunkKeys);
    const valueEdits = await this.documents.readDocuments<ValueEdits>(
      storedForms.map(({ id }) => this.partition.getValueEditsKey(id)),
    );
    return storedForms.map(({ auditChunkCount, ...form }, formIndex) => ({
      ...form,
      ...(valueEdits[formIndex] && { values: applyValueEdits(form.values, valueEdits[formIndex]) }),
      auditEntries: chunks.splice(0, auditChunkCount).flatMap(chunk => chunk ?? []),
    }));
  }

  writeForm(form: LocalForm, previous: LocalForm | undefined): void {
    const valueEdits = this.lastWrittenForm && findValueEdits(this.lastWrittenForm, form);
    if (valueEdits) {
      this.documents.writeDocument(this.partition.getValueEditsKey(form.id), valueEdits);
      return;
    }
    this.lastWrittenForm = form;
    this.removeValueEdits(form.id);
    const { auditEntries, ...fields } = form;
    const document: FormDocument = { ...fields, auditChunkCount: countChunks(auditEntries) };
    this.documents.writeDocument(this.partition.getFormKey(form.id), document);
    this.writeChangedChunks(form.id, previous?.auditEntries ?? [], auditEntries);
  }

  removeForm(form: LocalForm): void {
    this.lastWrittenForm = null;
    this.removeValueEdits(form.id);
    this.documents.writeDocument(this.partition.getFormKey(form.id), null);
    this.documents.writeDocument(this.partition.getHistoryKey(form.id), null);
    this.writeChangedChunks(form.id, form.auditEntries, []);
  }

  private removeValueEdits(formId: string): void {
    const key = this.partition.getValueEditsKey(formId);
    if (this.documents.hasKey(key)) {
      this.documents.writeDocument(key, null);
    }
  }

  private writeChangedChunks(
    formId: string,
    previous: AuditEntryInput[],
    next: AuditEntryInput[],
  ): void {
    if (previous === next) {
      return;
    }
    // Entries are appended, or dropped from the start, which shifts every chunk.
    const unchangedCount = previous[0] === next[0] ? previous.length : 0;
    const firstIndex = Math.floor(unchangedCount / AUDIT_CHUNK_SIZE);
    const chunkCount = Math.max(countChunks(previous), countChunks(next));
    for (let chunkIndex = firstIndex; chunkIndex < chunkCount; chunkIndex += 1) {
      const chunk = getChunk(next, chunkIndex);
      const key = this.partition.getAuditChunkKey(formId, chunkIndex);
      this.documents.writeDocument(key, chunk.length > 0 ? chunk : null);
    }
  }
}

/** Counts over every partition of the device. */
export async function countUnsentForms(documents: DocumentStore): Promise<number> {
  const formKeys = documents.listKeys(PARTITIONS_PREFIX).filter(Partition.isFormKey);
  const forms = await documents.readDocuments<FormDocument>(formKeys);
  return forms.filter(form => form && isUnsynced(form)).length;
}
