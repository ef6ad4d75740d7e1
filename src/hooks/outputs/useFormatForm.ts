import type { TemplateDefinition } from '@triplicate/form-engine';
import { useEffect, useRef } from 'react';
import { set, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../services/api/apiTypes';
import { findDraftErrors } from '../../utils/outputs/findDraftErrors';
import { toFormatDraft, toFormatInput, type FormatDraft } from '../../utils/outputs/formatDraft';
import { suggestInvoiceMapping } from '../../utils/outputs/suggestInvoiceMapping';
import { useDraftForm, type DraftForm, type EditedRecord } from '../drafts/useDraftForm';
import type { StoredDraft } from '../drafts/useStoredDraft';
import { useOutputFormats, useSaveOutputFormat } from './useOutputFormats';

const resolveDraft: Resolver<FormatDraft> = draft => {
  const draftErrors = findDraftErrors(draft);
  if (draftErrors.length === 0) {
    return { values: draft, errors: {} };
  }
  const errors = {};
  draftErrors.forEach(({ path, message }) => set(errors, path, { type: 'validate', message }));
  return { values: {}, errors };
};

export function useFormatForm(
  record: EditedRecord<FormatDraft>,
  restoredDraft: StoredDraft<FormatDraft> | null,
): DraftForm<FormatDraft> {
  const { refetch: refetchFormats } = useOutputFormats();
  const saving = useSaveOutputFormat();

  function toRecord(format: Schemas['OutputFormat']): EditedRecord<FormatDraft> {
    const draft = toFormatDraft(format);
    // Only an invoice saves its template; other kinds keep the template of the preview.
    const templateId = draft.templateId || record.values.templateId;
    return { id: format.id, version: format.updatedAt, values: { ...draft, templateId } };
  }

  return useDraftForm({
    record,
    restoredDraft,
    formOptions: { resolver: resolveDraft, mode: 'onTouched' },
    async fetchRecord(id) {
      const { data: formats } = await refetchFormats({ throwOnError: true });
      const format = formats?.find(candidate => candidate.id === id);
      return format && toRecord(format);
    },
    async saveRecord(id, draft) {
      const format = await saving.mutateAsync({ id, body: toFormatInput(draft) });
      return { id: format.id, version: format.updatedAt };
    },
  });
}

/**
 * Replaces an invoice's fields with a suggestion whenever another template has loaded. A mapping
 * that arrives as the form's default values, saved or restored, is never replaced.
 */
export function useSuggestedMapping(
  { getValues, setValue, formState: { defaultValues } }: UseFormReturn<FormatDraft>,
  definition: TemplateDefinition | undefined,
): void {
  const mappedTemplateId = useRef<string>(undefined);
  useEffect(() => {
    const { templateId, invoice } = getValues();
    mappedTemplateId.current = invoice.lines.length > 0 ? templateId : undefined;
  }, [defaultValues, getValues]);

  useEffect(() => {
    const { kind, templateId, invoice } = getValues();
    if (kind === 'invoice' && definition && templateId !== mappedTemplateId.current) {
      mappedTemplateId.current = templateId;
      const { lines = [], ...fieldIds } = suggestInvoiceMapping(definition);
      setValue('invoice', { ...invoice, ...fieldIds });
      setValue('invoice.lines', lines);
    }
  }, [definition, defaultValues, getValues, setValue]);
}
