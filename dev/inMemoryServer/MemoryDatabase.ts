import { randomUUID } from 'node:crypto';
import {
  compileTemplate,
  type CompiledTemplate,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import type {
  FormDetail,
  Organisation,
  TemplateSummary,
  User,
} from '../../src/services/api/apiTypes';

export type MemoryUser = User & { password: string };

export interface MemoryTemplate extends TemplateSummary {
  definition: TemplateDefinition;
  compiled: CompiledTemplate;
}

export interface MemoryForm extends FormDetail {
  participantIds: Set<string>;
}

export interface MemoryAttachment {
  formId: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Sent to the client in the API's error shape. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`Request refused with status ${status} and code ${code}`);
  }
}

export function isOpen({ status, deleted }: FormDetail): boolean {
  return (status === 'draft' || status === 'assigned') && !deleted;
}

export function toUser({ id, email, displayName, role }: MemoryUser): User {
  return { id, email, displayName, role };
}

export function toFormDetail({ participantIds: _participantIds, ...form }: MemoryForm): FormDetail {
  return form;
}

/** The state of one organisation. */
export class MemoryDatabase {
  readonly organisation: Organisation = {
    id: randomUUID(),
    name: 'Northfield Heating',
    address: '',
    phone: '',
    email: '',
    taxNumber: '',
    timeZone: 'UTC',
    currency: 'GBP',
    locale: 'en-GB',
    logoUpdatedAt: null,
  };
  readonly users: MemoryUser[] = [];
  readonly usersByToken = new Map<string, MemoryUser>();
  /** Every published version, oldest first. */
  readonly templates: MemoryTemplate[] = [];
  readonly forms = new Map<string, MemoryForm>();
  readonly attachments = new Map<string, MemoryAttachment>();
  readonly revisionsByOperationId = new Map<string, number>();

  addUser(displayName: string, role: User['role'] = 'field'): MemoryUser {
    const email = `${displayName.toLowerCase().replace(/\W+/g, '.')}@example.test`;
    const user = { id: randomUUID(), displayName, role, email, password: randomUUID() };
    this.users.push(user);
    return user;
  }

  /** Pass the `id` of an existing template to publish its next version. */
  publishTemplate(
    name: string,
    definition: TemplateDefinition,
    id: string = randomUUID(),
  ): MemoryTemplate {
    const version = this.templates.filter(template => template.id === id).length + 1;
    const compiled = compileTemplate(definition);
    const template = { id, version, name, description: '', definition, compiled };
    this.templates.push(template);
    return template;
  }

  getTemplate(id: string, version: number): MemoryTemplate {
    const template = this.templates.find(item => item.id === id && item.version === version);
    if (!template) {
      throw new Refusal(404, 'notFound');
    }
    return template;
  }

  getForm(id: string): MemoryForm {
    const form = this.forms.get(id);
    if (!form) {
      throw new Refusal(404, 'notFound');
    }
    return form;
  }

  listReadableForms(user: User): MemoryForm[] {
    return [...this.forms.values()].filter(
      form =>
        !form.deleted &&
        (form.participantIds.has(user.id) || (user.role !== 'field' && form.status !== 'draft')),
    );
  }

  /** Most recently submitted first. */
  listSubmittedForms(user: User): MemoryForm[] {
    return this.listReadableForms(user)
      .filter(form => !isOpen(form))
      .sort((first, second) => (second.submittedAt ?? '').localeCompare(first.submittedAt ?? ''));
  }
}
