import { useState } from 'react';
import type { Tone } from '../../config/theme';
import {
  useCopyTemplate,
  useDeleteTemplate,
  useExportTemplate,
  useRetireTemplate,
} from '../../hooks/templates/useTemplateActions';
import { useUnsavedTemplates } from '../../hooks/templates/useTemplateQueries';
import type { ApiError } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError, getErrorCode } from '../../utils/describeError';
import { formatCount, formatRelativeDay, joinDetails } from '../../utils/format';
import { ActionMenu, Badge, ConfirmDialog, IconTile, ListCard, showToast } from '../base';
import { describeUsage } from '../builder/problems';
import { TemplateNameDialog } from './TemplateNameDialog';

type TemplateListItem = Schemas['TemplateListItem'];

export const TEMPLATE_STATUSES: Record<TemplateListItem['status'], { label: string; tone: Tone }> =
  {
    published: { label: 'Published', tone: 'success' },
    draft: { label: 'Draft', tone: 'neutral' },
    retired: { label: 'Retired', tone: 'warning' },
  };

interface TemplateCardProps {
  template: TemplateListItem;
  onOpen: (templateId: string) => void;
  onPublish: () => void;
}

function describeDeleteError(error: Error): string {
  if (getErrorCode(error) !== 'templateInUse') {
    return describeError(error, { templatePublished: 'It has been published. Retire it instead.' });
  }
  const { usages } = (error as ApiError).details as { usages: Schemas['TemplateUsage'][] };
  return `It is in use. Remove these first: ${usages.map(describeUsage).join('; ')}.`;
}

export function TemplateCard({
  template,
  onOpen,
  onPublish,
}: TemplateCardProps): React.JSX.Element {
  const { id, name, status, latestVersion, hasUnpublishedChanges } = template;
  const [openDialog, setOpenDialog] = useState<'copy' | 'retire' | 'delete' | null>(null);
  const copyTemplate = useCopyTemplate();
  const retireTemplate = useRetireTemplate();
  const deleteTemplate = useDeleteTemplate();
  const exportTemplate = useExportTemplate();
  const hasUnsavedEdits = useUnsavedTemplates().some(unsaved => unsaved.id === id);

  function closeDialog(): void {
    setOpenDialog(null);
    [copyTemplate, retireTemplate, deleteTemplate].forEach(mutation => mutation.reset());
  }

  function saveFile(): void {
    exportTemplate.mutate(id, {
      onSuccess: isSaved => isSaved && showToast('success', 'Template exported'),
      onError: error =>
        showToast(
          'danger',
          'The template was not exported',
          describeError(error, {
            bodyTooLarge:
              'With its paper pages it is over 64 MB. Remove some pages, or scan them at a lower resolution.',
          }),
        ),
    });
  }

  function openCopy(copy: Schemas['Template']): void {
    closeDialog();
    onOpen(copy.id);
  }

  return (
    <>
      <ListCard
        title={name}
        subtitle={joinDetails(
          latestVersion !== null && `Version ${latestVersion}`,
          formatCount(template.fieldCount, 'field'),
          `changed ${formatRelativeDay(template.updatedAt)} by ${template.updatedByName}`,
        )}
        leading={
          <IconTile icon="description" tone={status === 'published' ? 'primary' : 'neutral'} />
        }
        detail={
          hasUnsavedEdits ? (
            <Badge tone="warning" icon="cloud-off" label="Open to save your changes" />
          ) : (
            status !== 'draft' &&
            hasUnpublishedChanges && <Badge tone="info" icon="edit" label="Unpublished changes" />
          )
        }
        trailing={<Badge {...TEMPLATE_STATUSES[status]} />}
        onPress={() => onOpen(id)}
        action={
          <ActionMenu
            title={name}
            actions={[
              { label: 'Edit', icon: 'edit', onPress: () => onOpen(id) },
              (status !== 'published' || hasUnpublishedChanges) && {
                label: status === 'retired' ? 'Publish again' : 'Publish',
                icon: 'publish',
                onPress: onPublish,
              },
              { label: 'Make a copy', icon: 'content-copy', onPress: () => setOpenDialog('copy') },
              { label: 'Export to a file', icon: 'download', onPress: saveFile },
              status === 'published' && {
                label: 'Retire',
                icon: 'inventory-2',
                isDestructive: true,
                onPress: () => setOpenDialog('retire'),
              },
              status === 'draft' && {
                label: 'Delete',
                icon: 'delete-outline',
                isDestructive: true,
                onPress: () => setOpenDialog('delete'),
              },
            ]}
          />
        }
      />
      {openDialog === 'copy' && (
        <TemplateNameDialog
          title="Make a copy"
          initialName={`${name} (copy)`}
          confirmLabel="Create copy"
          request={copyTemplate}
          onConfirm={newName => copyTemplate.mutate({ id, name: newName }, { onSuccess: openCopy })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'retire' && (
        <ConfirmDialog
          title={`Retire “${name}”?`}
          message="Nobody can start a new form with it. Open forms can still be submitted, and you can publish it again."
          confirmLabel="Retire template"
          isDestructive
          isLoading={retireTemplate.isPending}
          error={retireTemplate.error && describeError(retireTemplate.error)}
          onConfirm={() => retireTemplate.mutate(id, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          message="This draft has never been published. Deleting it cannot be undone."
          confirmLabel="Delete template"
          isDestructive
          isLoading={deleteTemplate.isPending}
          error={deleteTemplate.error && describeDeleteError(deleteTemplate.error)}
          onConfirm={() => deleteTemplate.mutate(id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
