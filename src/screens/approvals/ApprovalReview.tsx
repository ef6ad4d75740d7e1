import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ApprovalReason } from '../../components/approvals/ApprovalReason';
import { DecisionBar } from '../../components/approvals/DecisionBar';
import { SignatureBadge } from '../../components/approvals/SignatureBadge';
import {
  EmptyState,
  PillGroup,
  QueryView,
  SelectField,
  type ButtonProps,
  type Option,
} from '../../components/base';
import { FormAnswers } from '../../components/form/FormAnswers';
import { FormHistoryView } from '../../components/history/FormHistoryView';
import { useFormView } from '../../hooks/useFormView';
import { useLayout } from '../../hooks/useLayout';
import { useApproval, useDecision } from '../../hooks/workflow/useApprovals';
import type { Schemas } from '../../services/api/apiTypes';
import {
  APPROVAL_ERROR_TEXTS,
  describeRecipients,
  getApprovalHeading,
} from '../../utils/workflow/describeApproval';
import { FormPreview } from '../outputs/FormPreview';
import { styles } from './ApprovalReview.styles';

type Approval = Schemas['Approval'];
type Tab = 'preview' | 'answers' | 'history';

const TABS: Option<Tab>[] = [
  { value: 'preview', label: 'Preview' },
  { value: 'answers', label: 'Answers' },
  { value: 'history', label: 'History' },
];

function ReviewTabs({ approval }: { approval: Approval }): React.JSX.Element {
  const { formId, previewFormats } = approval;
  const { gutter, topGutter } = useLayout();
  const [tab, setTab] = useState<Tab>('preview');
  const [formatId, setFormatId] = useState(previewFormats.at(0)?.id ?? null);
  const formView = useFormView(formId);
  const formState = formView.data?.session.store.getState().formState;
  const padding = { paddingHorizontal: gutter };
  return (
    <View style={styles.fill}>
      <View style={[styles.tabs, padding, { paddingTop: topGutter }]}>
        <PillGroup label="View" options={TABS} value={tab} onChange={setTab} />
        {formState && <SignatureBadge formState={formState} />}
      </View>
      {tab === 'preview' && (
        <ScrollView contentContainerStyle={[styles.preview, padding]}>
          {!formView.isPending && <ApprovalReason approval={approval} formState={formState} />}
          {previewFormats.length > 1 && (
            <SelectField
              label="Document"
              isLabelHidden
              options={previewFormats.map(({ id, name }) => ({ value: id, label: name }))}
              value={formatId}
              onChange={setFormatId}
            />
          )}
          <FormPreview formId={formId} formatId={formatId} />
        </ScrollView>
      )}
      {tab === 'answers' && <FormAnswers formId={formId} />}
      {tab === 'history' && <FormHistoryView formId={formId} />}
    </View>
  );
}

interface ApprovalReviewProps {
  approvalId: string;
  /** Offered once the form is decided. */
  nextAction?: ButtonProps;
}

/** The outcome replaces the buttons, so that a double tap cannot decide the next form too. */
export function ApprovalReview({ approvalId, nextAction }: ApprovalReviewProps): React.JSX.Element {
  const query = useApproval(approvalId);
  const decision = useDecision(approvalId);

  function renderApproval(approval: Approval): React.JSX.Element {
    const outcome = decision.isSuccess ? decision.variables.decision : approval.decision;
    const heading = getApprovalHeading(approval);
    if (outcome === 'approved') {
      return (
        <EmptyState
          icon="check"
          tone="success"
          title="Approved"
          message={`${heading} is on its way to ${describeRecipients(approval)}.`}
          action={nextAction}
        />
      );
    }
    if (outcome === 'rejected') {
      return (
        <EmptyState
          icon="undo"
          tone="danger"
          title="Returned"
          message={`${heading} has gone back to its owner with your comment.`}
          action={nextAction}
        />
      );
    }
    return (
      <>
        <ReviewTabs approval={approval} />
        <DecisionBar decision={decision} />
      </>
    );
  }

  return (
    <View style={styles.fill}>
      <QueryView query={query} skeleton="sheet" errorTexts={APPROVAL_ERROR_TEXTS}>
        {renderApproval}
      </QueryView>
    </View>
  );
}
