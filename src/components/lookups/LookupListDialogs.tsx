import {
  useDeleteLookupList,
  useLookupListUsages,
  useRenameLookupList,
} from '../../hooks/office/useLookupListActions';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError } from '../../utils/describeError';
import { AppText, Button, ConfirmDialog, Dialog, QueryView, showToast } from '../base';
import { NameDialog } from '../spreadsheets/NameDialog';

interface LookupListDialogProps {
  list: Schemas['LookupList'];
  onClose: () => void;
}

const ERROR_TEXTS = {
  lookupListNameTaken: 'Another list has this name.',
  lookupListInUse: 'A template has started to use this list.',
};

export function RenameLookupListDialog({
  list,
  onClose,
}: LookupListDialogProps): React.JSX.Element {
  const rename = useRenameLookupList(list.id);
  return (
    <NameDialog
      title="Rename list"
      initialName={list.name}
      isSaving={rename.isPending}
      error={rename.error && describeError(rename.error, ERROR_TEXTS)}
      onSave={name => rename.mutate(name, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function DeleteLookupListDialog({
  list,
  onClose,
}: LookupListDialogProps): React.JSX.Element {
  const usages = useLookupListUsages(list.id);
  const deletion = useDeleteLookupList(list.id);

  function finishDeletion(): void {
    showToast('success', 'List deleted');
    onClose();
  }

  if (usages.data && usages.data.length > 0) {
    const templateNames = usages.data.map(usage => usage.templateName).join(', ');
    return (
      <Dialog
        title={`${list.name} is in use`}
        message={`It is used by ${templateNames}. It can be deleted once no template or open form searches it.`}
        onClose={onClose}
        actions={<Button label="OK" onPress={onClose} />}
      />
    );
  }

  return (
    <ConfirmDialog
      title={`Delete “${list.name}”?`}
      confirmLabel="Delete"
      isDestructive
      isConfirmDisabled={!usages.data}
      isLoading={deletion.isPending}
      error={deletion.error && describeError(deletion.error, ERROR_TEXTS)}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeletion })}
      onClose={onClose}
    >
      <QueryView query={usages} isInline>
        {() => (
          <AppText color="label">
            No template uses it. Forms keep the values that were copied from it.
          </AppText>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
