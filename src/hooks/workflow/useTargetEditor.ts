import { hasErrorCode } from '../../services/api/ApiError';
import { describeError } from '../../utils/describeError';
import { getTargetVersion, toStorableVersion } from '../../utils/workflow/targetDraft';
import {
  buildTargetInput,
  getInputErrors,
  getTargetFormValues,
  type TargetFormValues,
} from '../../utils/workflow/targetForm';
import type { Target, TargetKind } from '../../utils/workflow/targetKinds';
import { useDraftForm, type DraftForm, type EditedRecord } from '../drafts/useDraftForm';
import type { StoredDraft } from '../drafts/useStoredDraft';
import { useDeliveryTargets, useSaveTarget } from './useDeliveryTargets';

const ERROR_TEXTS = {
  recipientFieldMissing:
    'A workflow that uses this target has no such field in its form. Choose another field, or add a new target.',
  signingSecretRequired: 'Enter a signing secret.',
};

export interface TargetEditor extends DraftForm<TargetFormValues> {
  errorText: string | null;
}

function getIssuePaths(error: unknown): string[] {
  if (!hasErrorCode(error, 'invalidRequest')) {
    return [];
  }
  const { issues = [] } = error.details as { issues?: { path: string }[] };
  return issues.map(issue => issue.path);
}

export function toTargetRecord(kind: TargetKind, target?: Target): EditedRecord<TargetFormValues> {
  return {
    id: target?.id ?? null,
    version: target ? getTargetVersion(target) : null,
    values: getTargetFormValues(kind, target),
  };
}

export function useTargetEditor(
  kind: TargetKind,
  record: EditedRecord<TargetFormValues>,
  restoredDraft: StoredDraft<Partial<TargetFormValues>> | null,
): TargetEditor {
  const { refetch: refetchTargets } = useDeliveryTargets();
  const saving = useSaveTarget();
  // The inputs that a draft omits come from `record`, so only the stored ones can be outdated.
  const isDraftCurrent = restoredDraft?.baseVersion === toStorableVersion(record.version);
  const draftForm = useDraftForm({
    record,
    restoredDraft: isDraftCurrent
      ? { ...restoredDraft, baseVersion: record.version }
      : restoredDraft,
    fetchRecord,
    saveRecord,
  });
  const { form, base, hasChanges, saveError } = draftForm;

  async function fetchRecord(id: string): Promise<EditedRecord<TargetFormValues> | undefined> {
    const { data: targets } = await refetchTargets({ throwOnError: true });
    const target = targets?.items.find(candidate => candidate.id === id);
    return target && toTargetRecord(kind, target);
  }

  async function saveRecord(
    id: string | null,
    values: TargetFormValues,
  ): Promise<{ id: string; version: string }> {
    form.clearErrors();
    try {
      const target = await saving.mutateAsync({ id, body: buildTargetInput(kind, values) });
      return { id: target.id, version: getTargetVersion(target) };
    } catch (error) {
      getInputErrors(getIssuePaths(error)).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      throw error;
    }
  }

  const isErrorAtInput = getInputErrors(getIssuePaths(saveError)).length > 0;
  return {
    ...draftForm,
    errorText: saveError && !isErrorAtInput ? describeError(saveError, ERROR_TEXTS) : null,
    saveForm: onSaved =>
      base.id && !hasChanges
        ? onSaved({ id: base.id, hasNewerEdits: false })
        : draftForm.saveForm(onSaved),
  };
}
