import {
  compileTemplate,
  type CompiledTemplate,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import type { ApiClient } from '../api/ApiClient';
import type { DocumentStore } from '../storage/DocumentStore';
import type { Partition } from '../storage/Partition';

interface TemplateDocument {
  name: string;
  definition: TemplateDefinition;
}

/** One published version of a template. */
export interface PinnedTemplate extends TemplateDocument {
  id: string;
  version: number;
  compiled: CompiledTemplate;
}

/** No published version of the template is on the device. */
export class TemplateUnavailableError extends Error {
  readonly code = 'templateUnavailable';

  constructor(readonly templateId: string) {
    super(`Template ${templateId} is not published`);
    this.name = 'TemplateUnavailableError';
  }
}

/** A published version never changes, so each is downloaded once and compiled once. */
export class TemplateCache {
  private readonly documentsByKey = new Map<string, Promise<TemplateDocument>>();
  private readonly compiledTemplates = new WeakMap<TemplateDocument, CompiledTemplate>();

  constructor(
    private readonly api: ApiClient,
    private readonly documents: DocumentStore,
    private readonly partition: Partition,
  ) {}

  async loadTemplate(id: string, version: number): Promise<PinnedTemplate> {
    const document = await this.loadDocument(id, version);
    const compiled = this.compiledTemplates.get(document) ?? compileTemplate(document.definition);
    this.compiledTemplates.set(document, compiled);
    return { ...document, id, version, compiled };
  }

  loadFormTemplate(form: { templateId: string; templateVersion: number }): Promise<PinnedTemplate> {
    return this.loadTemplate(form.templateId, form.templateVersion);
  }

  /** Caches the version without compiling it. */
  async loadDefinition(id: string, version: number): Promise<TemplateDefinition> {
    return (await this.loadDocument(id, version)).definition;
  }

  private loadDocument(id: string, version: number): Promise<TemplateDocument> {
    const key = this.partition.getTemplateKey(id, version);
    let document = this.documentsByKey.get(key);
    if (!document) {
      document = this.readOrDownload(key, id, version);
      this.documentsByKey.set(key, document);
      document.catch(() => this.documentsByKey.delete(key));
    }
    return document;
  }

  private async readOrDownload(
    key: string,
    id: string,
    version: number,
  ): Promise<TemplateDocument> {
    const storedDocument = await this.documents.readDocument<TemplateDocument>(key);
    if (storedDocument) {
      return storedDocument;
    }
    const { name, definition } = await this.api.get('/templates/{id}/versions/{version}', {
      path: { id, version },
    });
    const document = { name, definition };
    this.documents.writeDocument(key, document);
    return document;
  }
}
