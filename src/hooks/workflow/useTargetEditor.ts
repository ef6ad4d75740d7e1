import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { hasErrorCode } from '../../services/api/ApiError';
import { describeError } from '../../utils/describeError';
import {
  buildTargetInput,
  getInputErrors,
  getTargetFormValues,
  type TargetFormValues,
} from '../../utils/workflow/targetForm';
import type { Target, TargetKind } from '../../utils/workflow/targetKinds';
import { useSaveTarget } from './useDeliveryTargets';

const ERROR_TEXTS = {
  recipientFieldMissing:
    'A workflow that uses this target has no such field in its form. Choose another field, or add a new target.',
  signingSecretRequired: 'Enter a signing secret.',
};

export interface TargetEditor {
  control: Control<TargetFormValues>;
  /** Undefined until a new target has been saved. */
  targetId: string | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  errorText: string | null;
  /** Saves any changes, and resolves with the target's id, or with null if that failed. */
  saveTarget: () => Promise<string | null>;
}

function getIssuePaths(error: unknown): string[] {
  if (!hasErrorCode(error, 'invalidRequest')) {
    return [];
  }
  const { issues = [] } = error.details as { issues?: { path: string }[] };
  return issues.map(issue => issue.path);
}

export function useTargetEditor(kind: TargetKind, target?: Target): TargetEditor {
  const [initialValues] = useState(() => getTargetFormValues(kind, target));
  const form = useForm({ defaultValues: initialValues });
  const [targetId, setTargetId] = useState(target?.id);
  const saving = useSaveTarget();
  const hasChanges = form.formState.isDirty;

  async function saveTarget(): Promise<string | null> {
    if (targetId && !hasChanges) {
      return targetId;
    }
    const values = form.getValues();
    form.clearErrors();
    try {
      const { id } = await saving.mutateAsync({
        id: targetId,
        body: buildTargetInput(kind, values),
      });
      setTargetId(id);
      form.reset(values, { keepValues: true });
      return id;
    } catch (error) {
      getInputErrors(getIssuePaths(error)).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      return null;
    }
  }

  const isErrorAtInput = getInputErrors(getIssuePaths(saving.error)).length > 0;
  return {
    control: form.control,
    targetId,
    hasChanges,
    isSaving: saving.isPending,
    errorText: saving.error && !isErrorAtInput ? describeError(saving.error, ERROR_TEXTS) : null,
    saveTarget,
  };
}
