import type { FormState } from '@triplicate/form-engine';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import type { Schemas } from '../../services/api/apiTypes';
import {
  describeMatchedCondition,
  describeRecipients,
} from '../../utils/workflow/describeApproval';
import { AppText, Card, Icon } from '../base';

interface ApprovalReasonProps {
  approval: Schemas['Approval'];
  /** Undefined if the form could not be loaded. */
  formState: FormState | undefined;
}

/** Returns the text before, inside and after the emphasis. */
function getReasonParts({ approval, formState }: ApprovalReasonProps): [string, string, string] {
  if (approval.isConditionUndecided) {
    return [
      'Needs approval because an answer that the ',
      approval.routeName,
      ' route checks is missing.',
    ];
  }
  if (approval.condition && formState) {
    return [
      'Needs approval because ',
      describeMatchedCondition(formState, approval.condition),
      '.',
    ];
  }
  return ['Every form on the ', approval.routeName, ' route needs approval.'];
}

export function ApprovalReason(props: ApprovalReasonProps): React.JSX.Element {
  const [prefix, emphasis, suffix] = getReasonParts(props);
  return (
    <Card style={styles.card}>
      <Icon name="alt-route" />
      <AppText style={styles.text}>
        {prefix}
        <AppText variant="bodyStrong">{emphasis}</AppText>
        {suffix} Then goes to {describeRecipients(props.approval)}.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
