import { useState } from 'react';
import {
  useDraftPersistence,
  type DraftKey,
  type StoredDraft,
} from '../../hooks/drafts/useStoredDraft';
import { Banner } from '../base';
import { DiscardDialog } from '../status/DiscardDialog';
import { NotSavedBanner } from '../status/NotSavedBanner';
import { UnsavedChangesGuard } from '../status/UnsavedChangesGuard';

interface DraftGuardProps {
  draftKey: DraftKey;
  /** Null if the editor has no unsaved changes. */
  draft: StoredDraft<unknown> | null;
  isRestored: boolean;
  /** Tells the user which inputs a restored draft lacks. */
  restoreMessage?: string;
  /** Resets the editor to the saved values. */
  onDiscard: () => void;
}

/** Stores an editor's draft, announces a restored one, and asks before either is discarded. */
export function DraftGuard({
  draftKey,
  draft,
  isRestored,
  restoreMessage,
  onDiscard,
}: DraftGuardProps): React.JSX.Element {
  const removeDraft = useDraftPersistence(draftKey, draft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = draft !== null;
  return (
    <>
      {hasChanges && <NotSavedBanner />}
      {hasChanges && isRestored && (
        <Banner
          tone="info"
          icon="history"
          title="Your unsaved changes were restored."
          message={restoreMessage}
          action={{ label: 'Discard changes', onPress: () => setIsConfirmingDiscard(true) }}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onDiscard} onClose={() => setIsConfirmingDiscard(false)} />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges} onDiscard={removeDraft} />
    </>
  );
}
