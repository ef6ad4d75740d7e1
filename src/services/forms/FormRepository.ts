import type { Unsubscribe } from '../../platform/PlatformAdapters';
import type { FormDocuments } from './formDocuments';
import type { LocalForm } from './LocalForm';

export interface FormChange {
  formId: string;
  previous: LocalForm | undefined;
  next: LocalForm | undefined;
  /** The conflict copy that took over the local work of `formId`. */
  successorId?: string;
}

/**
 * The forms of one partition. Every change is synchronous and persisted in the background, so a
 * read-modify-write without an `await` in between cannot lose another change.
 */
export class FormRepository {
  private readonly forms: Map<string, LocalForm>;
  private readonly listeners = new Set<(change: FormChange) => void>();

  constructor(
    private readonly formDocuments: FormDocuments,
    storedForms: LocalForm[],
  ) {
    this.forms = new Map(storedForms.map(form => [form.id, form]));
  }

  getForm(formId: string): LocalForm | undefined {
    return this.forms.get(formId);
  }

  listForms(): LocalForm[] {
    return [...this.forms.values()];
  }

  putForm(form: LocalForm): void {
    const previous = this.forms.get(form.id);
    if (form !== previous) {
      this.forms.set(form.id, form);
      this.formDocuments.writeForm(form, previous);
      this.notifyListeners({ formId: form.id, previous, next: form });
    }
  }

  /** Does nothing if the form is gone. */
  updateForm(formId: string, update: (form: LocalForm) => LocalForm): void {
    const form = this.forms.get(formId);
    if (form) {
      this.putForm(update(form));
    }
  }

  removeForm(formId: string, successorId?: string): void {
    const previous = this.forms.get(formId);
    if (previous) {
      this.forms.delete(formId);
      this.formDocuments.removeForm(previous);
      this.notifyListeners({ formId, previous, next: undefined, successorId });
    }
  }

  subscribe(listener: (change: FormChange) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(change: FormChange): void {
    this.listeners.forEach(listener => listener(change));
  }
}
