import { useState } from 'react';
import { useDeleteTarget, useDeliveryTargets } from '../../hooks/workflow/useDeliveryTargets';
import { describeError } from '../../utils/describeError';
import { formatCount } from '../../utils/format';
import {
  describeTarget,
  needsConnection,
  TARGET_KINDS,
  type Target,
} from '../../utils/workflow/targetKinds';
import {
  ActionMenu,
  AppText,
  Badge,
  Button,
  ConfirmDialog,
  Dialog,
  EmptyState,
  IconTile,
  ListCard,
  QueryView,
  ScreenList,
  showToast,
} from '../base';

function DeleteTargetDialog({
  target,
  onClose,
}: {
  target: Target;
  onClose: () => void;
}): React.JSX.Element {
  const deletion = useDeleteTarget();
  if (target.usedBy.length > 0) {
    return (
      <Dialog
        title={`${target.name} is in use`}
        message="Remove it from these routes before you delete it."
        onClose={onClose}
        actions={<Button label="OK" onPress={onClose} />}
      >
        {target.usedBy.map(({ templateName, routeName }, index) => (
          <AppText key={index} variant="bodyStrong">
            {templateName} · {routeName}
          </AppText>
        ))}
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${target.name}?`}
      message="Documents that are still waiting to go there will not be sent. Past deliveries stay in the log."
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      error={
        deletion.error &&
        describeError(deletion.error, { targetInUse: 'A route has just started to use it.' })
      }
      onClose={onClose}
      onConfirm={() =>
        deletion.mutate(target.id, {
          onSuccess: () => {
            showToast('success', `${target.name} deleted`);
            onClose();
          },
        })
      }
    />
  );
}

function TargetBadge({ target }: { target: Target }): React.JSX.Element {
  if (needsConnection(target)) {
    return <Badge label="Not connected" tone="warning" icon="link-off" />;
  }
  const routeCount = target.usedBy.length;
  return routeCount > 0 ? (
    <Badge label={formatCount(routeCount, 'route')} tone="primary" />
  ) : (
    <Badge label="Not used yet" />
  );
}

interface TargetListProps {
  header: React.JSX.Element;
  onOpen: (targetId: string) => void;
  onAdd: () => void;
}

export function TargetList({ header, onOpen, onAdd }: TargetListProps): React.JSX.Element {
  const targets = useDeliveryTargets();
  const [targetToDelete, setTargetToDelete] = useState<Target | null>(null);
  return (
    <>
      <ScreenList
        data={targets.data?.items}
        keyExtractor={target => target.id}
        ListHeaderComponent={header}
        renderItem={({ item: target }) => (
          <ListCard
            title={target.name}
            subtitle={describeTarget(target)}
            leading={<IconTile icon={TARGET_KINDS[target.config.kind].icon} />}
            trailing={<TargetBadge target={target} />}
            onPress={() => onOpen(target.id)}
            action={
              <ActionMenu
                title={target.name}
                actions={[
                  { label: 'Edit', icon: 'edit', onPress: () => onOpen(target.id) },
                  {
                    label: 'Delete',
                    icon: 'delete',
                    isDestructive: true,
                    onPress: () => setTargetToDelete(target),
                  },
                ]}
              />
            }
          />
        )}
        ListEmptyComponent={
          <QueryView query={targets} isInline>
            {() => (
              <EmptyState
                icon="send"
                title="No delivery targets yet"
                message="Add the people, folders and systems that should receive your documents, then choose them in a workflow."
                action={{ label: 'Add target', icon: 'add', onPress: onAdd }}
              />
            )}
          </QueryView>
        }
      />
      {targetToDelete && (
        <DeleteTargetDialog target={targetToDelete} onClose={() => setTargetToDelete(null)} />
      )}
    </>
  );
}
