import { getSignedAt } from '@triplicate/form-engine';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout';
import type { EditSession } from '../../services/editing/EditSession';
import type { ConflictReason, FormNotice, FormSummary } from '../../services/forms/FormSummary';
import { describeSyncError, describeSyncErrorReason } from '../../utils/describeForm';
import { formatCount, formatRelativeDateTime } from '../../utils/format';
import { Banner, type BannerProps, Dialog } from '../base';

const CONFLICT_TEXTS: Record<ConflictReason, string> = {
  submitted: 'The form had already been submitted from another device.',
  deleted: 'The form was deleted on another device.',
  reassigned: 'The form was given to someone else.',
  bothSigned: 'The form was also signed on another device.',
};

function describeNotice(notice: FormNotice): BannerProps {
  switch (notice.kind) {
    case 'conflictCopy':
      return {
        tone: 'warning',
        icon: 'content-copy',
        title: 'Your changes were kept in this copy.',
        message: CONFLICT_TEXTS[notice.reason],
      };
    case 'merged':
      return {
        tone: 'info',
        icon: 'merge-type',
        title: 'This form was also changed on another device.',
        message:
          notice.replacedFieldCount === 0
            ? 'Both sets of answers were kept.'
            : `${formatCount(notice.replacedFieldCount, 'answer')} differed. The history has both versions.`,
      };
    case 'incompleteAfterMerge':
      return {
        tone: 'warning',
        title: 'Not submitted.',
        message: 'Changes from another device left the form incomplete. Check it and submit again.',
      };
    case 'deleteCancelled':
      return {
        tone: 'warning',
        title: 'Not deleted.',
        message: 'This form was changed on another device.',
      };
  }
}

function describePendingForm({ pendingAction, syncError, canReopen }: FormSummary): BannerProps {
  if (syncError?.isRefusal) {
    return { tone: 'danger', title: 'Not accepted.', message: describeSyncErrorReason(syncError) };
  }
  const recipient = pendingAction?.kind === 'handOver' ? ` to ${pendingAction.recipientName}` : '';
  const status =
    syncError && syncError.code !== 'offline'
      ? describeSyncError(syncError)
      : `It will be sent${recipient} as soon as there is a connection.`;
  return {
    tone: 'warning',
    icon: 'cloud-upload',
    title: 'Pending sync.',
    message: canReopen ? status : `${status} It cannot be changed while it may have arrived.`,
  };
}

interface EditorBannersProps {
  session: EditSession;
  summary: FormSummary;
  onReopen: () => void;
  onDismissNotice: () => void;
}

export function EditorBanners({
  session,
  summary,
  onReopen,
  onDismissNotice,
}: EditorBannersProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const signedAt = useStore(session.store, state => getSignedAt(state.formState));
  const { state, notice, syncError, canReopen, rejection, sender } = summary;
  const isEditable = state !== 'pendingSync' && state !== 'submitted';
  const reopenLabel = syncError?.isRefusal ? 'Correct it' : 'Edit';
  // Locked fields show a padlock, so on a phone their banner gives its room to any other.
  const hasOtherBanner = Boolean(syncError?.isRefusal || notice || rejection || sender?.note);
  const showsLock =
    isEditable && session.template.lockedFieldIds.size > 0 && !(isPhone && hasOtherBanner);
  return (
    <>
      {state === 'submitted' && (
        <Banner tone="success" title="Submitted." message="This form can no longer be changed." />
      )}
      {state === 'pendingSync' && (
        <Banner
          {...describePendingForm(summary)}
          action={canReopen ? { label: reopenLabel, onPress: onReopen } : undefined}
        />
      )}
      {isEditable && syncError?.isRefusal && (
        <Banner tone="danger" title="Not synced." message={describeSyncErrorReason(syncError)} />
      )}
      {notice && (
        <Banner
          {...describeNotice(notice)}
          action={{ label: 'Dismiss', onPress: onDismissNotice }}
        />
      )}
      {isEditable && rejection && (
        <MessageBanner
          tone="danger"
          icon="assignment-return"
          title={`Returned by ${rejection.byName}`}
          message={rejection.comment}
        />
      )}
      {isEditable && sender?.note ? (
        <MessageBanner
          tone="primary"
          icon="sticky-note-2"
          title={`Note from ${sender.name}`}
          message={sender.note}
        />
      ) : null}
      {showsLock && signedAt !== null && (
        <Banner
          tone="info"
          icon="lock"
          message={`Signed ${formatRelativeDateTime(signedAt)}. Some fields are locked.`}
        />
      )}
    </>
  );
}

/** The number of characters that fits the collapsed banner. */
const SHORT_TEXT_LENGTHS = { phone: 110, tablet: 240 };

interface MessageBannerProps extends Pick<BannerProps, 'tone' | 'icon'> {
  title: string;
  message: string;
}

/** Quotes an approver's comment or a sender's note. */
function MessageBanner({ tone, icon, title, message }: MessageBannerProps): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  const { isPhone } = useLayout();
  const shortLength = SHORT_TEXT_LENGTHS[isPhone ? 'phone' : 'tablet'];
  const isLong = title.length + message.length > shortLength || message.includes('\n');
  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={`${title}:`}
        message={`“${message}”`}
        numberOfLines={isLong ? 3 : undefined}
        action={isLong ? { label: 'Read all', onPress: () => setIsOpen(true) } : undefined}
      />
      {isOpen && <Dialog title={title} message={message} onClose={() => setIsOpen(false)} />}
    </>
  );
}
