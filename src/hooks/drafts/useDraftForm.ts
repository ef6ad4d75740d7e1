import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { ConflictActions } from '../../components/drafts/ConflictDialog';
import type { StoredDraft } from './useStoredDraft';

/** `id` and `version` are null for a record that the server does not have yet. */
export interface EditedRecord<Values> {
  id: string | null;
  version: StoredDraft<Values>['baseVersion'];
  values: Values;
}

interface DraftFormOptions<Values extends FieldValues> {
  record: EditedRecord<Values>;
  restoredDraft: StoredDraft<Partial<Values>> | null;
  formOptions?: Pick<UseFormProps<Values>, 'resolver' | 'mode'>;
  /** Resolves with undefined for a deleted record. */
  fetchRecord: (id: string) => Promise<EditedRecord<Values> | undefined>;
  saveRecord: (id: string | null, values: Values) => Promise<{ id: string; version: string }>;
}

interface SaveResult {
  id: string;
  /** Whether the form was edited while the request was in flight. */
  hasNewerEdits: boolean;
}

interface SaveRequest<Values> {
  values: Values;
  isOverwrite: boolean;
  onSaved: (result: SaveResult) => void;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The server version that the form's values were edited from. */
  base: Omit<EditedRecord<Values>, 'values'>;
  hasChanges: boolean;
  isRestored: boolean;
  isSaving: boolean;
  saveError: Error | null;
  /** Set while a save waits for the user to choose between two versions. */
  conflict: ConflictActions | null;
  saveForm: (onSaved: (result: SaveResult) => void) => void;
  discardChanges: () => void;
}

/** The form of a record whose endpoint has no revision check, so each save compares versions first. */
export function useDraftForm<Values extends FieldValues>({
  record,
  restoredDraft,
  formOptions,
  fetchRecord,
  saveRecord,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const [initialValues] = useState(() => ({ ...record.values, ...restoredDraft?.values }));
  const form = useForm<Values>({
    ...formOptions,
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const [isRestored, setIsRestored] = useState(restoredDraft !== null);
  const [base, setBase] = useState({
    id: record.id,
    version: restoredDraft ? restoredDraft.baseVersion : record.version,
  });
  const [conflict, setConflict] = useState<ConflictActions | null>(null);
  const { isDirty } = form.formState;

  // getValues() shares its nested objects with the form, which mutates them.
  const copyValues = (): Values => JSON.parse(JSON.stringify(form.getValues()));

  const saving = useMutation({
    async mutationFn(request: SaveRequest<Values>): Promise<void> {
      const { values, isOverwrite, onSaved } = request;
      setConflict(null);
      const latestRecord = base.id && !isOverwrite ? await fetchRecord(base.id) : undefined;
      if (latestRecord && latestRecord.version !== base.version) {
        setConflict({
          onLoadTheirs: () => resetForm(latestRecord),
          onOverwrite: () => saving.mutate({ ...request, isOverwrite: true }),
          onClose: () => setConflict(null),
        });
        return;
      }
      const { id, version } = await saveRecord(base.id, values);
      setBase({ id, version });
      setIsRestored(false);
      form.resetDefaultValues(values);
      onSaved({ id, hasNewerEdits: !isEqual(copyValues(), values) });
    },
  });

  function resetForm({ id, version, values }: EditedRecord<Values>): void {
    form.reset(values);
    setBase({ id, version });
    setIsRestored(false);
    setConflict(null);
    saving.reset();
  }

  return {
    form,
    base,
    hasChanges: isRestored || isDirty,
    isRestored,
    isSaving: saving.isPending,
    saveError: saving.error,
    conflict,
    saveForm: onSaved => saving.mutate({ values: copyValues(), isOverwrite: false, onSaved }),
    discardChanges: () => resetForm(record),
  };
}
