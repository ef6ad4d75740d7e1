import type { TemplateDefinition } from '@triplicate/form-engine';
import { useEffect, useRef } from 'react';
import { set, useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { findDraftErrors } from '../../utils/outputs/findDraftErrors';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import { suggestInvoiceMapping } from '../../utils/outputs/suggestInvoiceMapping';

const resolveDraft: Resolver<FormatDraft> = draft => {
  const draftErrors = findDraftErrors(draft);
  if (draftErrors.length === 0) {
    return { values: draft, errors: {} };
  }
  const errors = {};
  draftErrors.forEach(({ path, message }) => set(errors, path, { type: 'validate', message }));
  return { values: {}, errors };
};

export function useFormatForm(initialDraft: FormatDraft): UseFormReturn<FormatDraft> {
  return useForm({ defaultValues: initialDraft, resolver: resolveDraft, mode: 'onTouched' });
}

/**
 * Replaces an invoice's fields with a suggestion whenever another template has loaded.
 * `savedTemplateId` is the template whose mapping the draft already holds.
 */
export function useSuggestedMapping(
  { getValues, setValue }: UseFormReturn<FormatDraft>,
  definition: TemplateDefinition | undefined,
  savedTemplateId: string | null,
): void {
  const mappedTemplateId = useRef(savedTemplateId);
  useEffect(() => {
    const { kind, templateId, invoice } = getValues();
    if (kind === 'invoice' && definition && templateId !== mappedTemplateId.current) {
      mappedTemplateId.current = templateId;
      const { lines = [], ...fieldIds } = suggestInvoiceMapping(definition);
      setValue('invoice', { ...invoice, ...fieldIds });
      setValue('invoice.lines', lines);
    }
  }, [definition, getValues, setValue]);
}
