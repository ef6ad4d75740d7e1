import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatAge } from '../../utils/format';
import {
  describeSubmission,
  getApprovalHeading,
  type ApprovalSummary,
} from '../../utils/workflow/describeApproval';
import { AppText, Card } from '../base';

interface ApprovalCardProps {
  approval: ApprovalSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function ApprovalCard({
  approval,
  isSelected,
  onPress,
}: ApprovalCardProps): React.JSX.Element {
  const heading = getApprovalHeading(approval);
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {heading}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatAge(approval.createdAt)}
        </AppText>
      </View>
      {heading !== approval.templateName && (
        <AppText color="muted" numberOfLines={1}>
          {approval.templateName}
        </AppText>
      )}
      <AppText variant="caption" color="muted" numberOfLines={2}>
        {describeSubmission(approval)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
