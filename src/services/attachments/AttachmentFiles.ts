import type { FileStorage } from '../../platform/PlatformAdapters';
import type { ApiClient } from '../api/ApiClient';
import type { AttachmentSource } from '../editing/EditSession';
import type { FormChange, FormRepository } from '../forms/FormRepository';
import type { LocalAttachment } from '../forms/LocalForm';
import type { DocumentStore } from '../storage/DocumentStore';
import { FileCache } from '../storage/FileCache';
import { getTemporaryPath, type Partition } from '../storage/Partition';
import { createAttachmentSource } from './createAttachmentSource';

interface AttachmentFilesOptions {
  api: ApiClient;
  files: FileStorage;
  documents: DocumentStore;
  partition: Partition;
  forms: FormRepository;
}

/** The files of a partition's attachments. A file exists as long as a stored form lists it. */
export class AttachmentFiles {
  private readonly fileCache: FileCache;
  private readonly existingFileIds = new Set<string>();
  private readonly releasedFileIds = new Set<string>();

  constructor(private readonly options: AttachmentFilesOptions) {
    this.fileCache = new FileCache(options.files);
    options.forms.subscribe(change => this.trackReleasedFiles(change));
  }

  /** Resolves with the path of the file, after downloading it if it is missing. */
  async ensureFile({ id, fileId, isUploaded }: LocalAttachment): Promise<string> {
    const path = this.options.partition.getAttachmentPath(fileId);
    await this.downloadIfMissing(path, isUploaded ? id : fileId);
    this.existingFileIds.add(fileId);
    return path;
  }

  /** Spares each sync a file system call per attachment. */
  isKnownToExist({ fileId }: LocalAttachment): boolean {
    return this.existingFileIds.has(fileId);
  }

  /** An attachment that no stored form lists, as in the archive, is cached until the next start. */
  createSource(getFormId: () => string): AttachmentSource {
    return createAttachmentSource(this.options.files, async attachmentId => {
      const attachment = this.options.forms
        .getForm(getFormId())
        ?.attachments.find(({ id, fileId }) => id === attachmentId || fileId === attachmentId);
      if (attachment) {
        return this.ensureFile(attachment);
      }
      const path = getTemporaryPath(attachmentId);
      await this.downloadIfMissing(path, attachmentId);
      return path;
    });
  }

  /** Removes the files that forms have stopped listing, once that change is stored. */
  async removeReleasedFiles(): Promise<void> {
    const { documents, files, forms, partition } = this.options;
    const candidateIds = [...this.releasedFileIds];
    if (candidateIds.length === 0 || !(await documents.flushWrites())) {
      return;
    }
    const listedIds = new Set(
      forms.listForms().flatMap(form => form.attachments.map(({ fileId }) => fileId)),
    );
    for (const fileId of candidateIds) {
      this.releasedFileIds.delete(fileId);
      this.existingFileIds.delete(fileId);
    }
    // A file that cannot be removed only takes up space until sign-out.
    await Promise.allSettled(
      candidateIds
        .filter(fileId => !listedIds.has(fileId))
        .map(fileId => files.removePath(partition.getAttachmentPath(fileId))),
    );
  }

  private trackReleasedFiles({ previous, next }: FormChange): void {
    if (previous && previous.attachments !== next?.attachments) {
      const keptIds = new Set(next?.attachments.map(({ fileId }) => fileId));
      previous.attachments
        .filter(({ fileId }) => !keptIds.has(fileId))
        .forEach(({ fileId }) => this.releasedFileIds.add(fileId));
    }
  }

  private downloadIfMissing(path: string, id: string): Promise<void> {
    return this.fileCache.ensureFile(path, async () => {
      const file = await this.options.api.download('/attachments/{id}', { path: { id } });
      return file.bytes;
    });
  }
}
