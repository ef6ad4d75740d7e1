import { useState } from 'react';
import type { SaveState } from '../../services/builder/autosave';
import { describeError } from '../../utils/describeError';
import { ActionSheet, Banner } from '../base';

const SAVE_ERROR_TEXTS = {
  offline: 'Your changes are kept on this device, and are saved when the connection returns.',
  notFound: 'This template has been deleted.',
};

export interface ConflictActions {
  loadTheirs: () => void;
  keepMine: () => void;
  saveMineAsCopy: () => void;
}

interface SaveBannerProps {
  saveState: SaveState;
  conflictActions: ConflictActions;
  onRetry: () => void;
}

/** Says why autosave has stopped, and offers the ways on. */
export function SaveBanner({
  saveState: { conflict, error },
  conflictActions,
  onRetry,
}: SaveBannerProps): React.ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  if (conflict) {
    return (
      <>
        <Banner
          tone="warning"
          icon="group"
          title={`${conflict.updatedByName} changed this template.`}
          message="Your latest changes are not saved yet."
          action={{ label: 'Choose a version', onPress: () => setIsChoosing(true) }}
        />
        <ActionSheet
          title="Which version do you want?"
          isVisible={isChoosing}
          onClose={() => setIsChoosing(false)}
          actions={[
            {
              label: 'Load their version',
              description: 'Undo brings yours back.',
              icon: 'download',
              onPress: conflictActions.loadTheirs,
            },
            {
              label: 'Save mine as a copy',
              description: 'Both versions are kept.',
              icon: 'content-copy',
              onPress: conflictActions.saveMineAsCopy,
            },
            {
              label: 'Keep mine',
              description: `Replaces what ${conflict.updatedByName} changed.`,
              icon: 'upload',
              isDestructive: true,
              onPress: conflictActions.keepMine,
            },
          ]}
        />
      </>
    );
  }
  return (
    error !== null && (
      <Banner
        tone="danger"
        icon="cloud-off"
        title="Not saved."
        message={describeError(error, SAVE_ERROR_TEXTS)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    )
  );
}
