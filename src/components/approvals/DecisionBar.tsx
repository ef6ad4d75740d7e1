import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { useDecision } from '../../hooks/workflow/useApprovals';
import { describeError } from '../../utils/describeError';
import { APPROVAL_ERROR_TEXTS } from '../../utils/workflow/describeApproval';
import { Banner, Button, ConfirmDialog, TextField } from '../base';

const MAX_COMMENT_LENGTH = 2000;

export function DecisionBar({
  decision,
}: {
  decision: ReturnType<typeof useDecision>;
}): React.JSX.Element {
  const { isPhone, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const [isRejecting, setIsRejecting] = useState(false);
  const [comment, setComment] = useState('');
  const [isCommentMissing, setIsCommentMissing] = useState(false);
  const errorText = decision.error && describeError(decision.error, APPROVAL_ERROR_TEXTS);
  const buttonStyle = isPhone && styles.wideButton;

  function rejectForm(): void {
    setIsCommentMissing(comment.trim() === '');
    if (comment.trim() !== '') {
      decision.mutate({ decision: 'rejected', comment });
    }
  }

  return (
    <View>
      {errorText !== null && !isRejecting && <Banner tone="danger" message={errorText} />}
      <View
        style={[
          styles.bar,
          { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Button
          label="Reject"
          icon="undo"
          variant="dangerOutline"
          disabled={decision.isPending}
          onPress={() => setIsRejecting(true)}
          style={buttonStyle}
        />
        <Button
          label="Approve"
          icon="check"
          variant="success"
          isLoading={decision.isPending && !isRejecting}
          onPress={() => decision.mutate({ decision: 'approved' })}
          style={buttonStyle}
        />
      </View>
      <ConfirmDialog
        isVisible={isRejecting}
        title="Reject this form"
        message="It goes back to its owner with your comment, to be corrected and submitted again."
        confirmLabel="Reject and return"
        isDestructive
        isLoading={decision.isPending}
        error={errorText}
        onConfirm={rejectForm}
        onClose={() => setIsRejecting(false)}
      >
        <TextField
          label="Comment"
          placeholder="What needs to change?"
          value={comment}
          onChangeText={setComment}
          error={isCommentMissing && comment.trim() === '' ? 'Say what needs to change.' : null}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
          autoFocus
        />
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideButton: { flexGrow: 1 },
});
