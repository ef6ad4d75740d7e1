import {
  describeCondition,
  formatFieldValue,
  listExpressionInputs,
  type CompiledTemplate,
  type ExpressionInput,
} from '@triplicate/form-engine';
import { StyleSheet, Text } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../base';
import { findInput, getOperatorLabel, isUnaryOperator, parseClauses } from './clauses';
import { getInputLabel } from './inputOptions';

interface ConditionSummaryProps {
  template: CompiledTemplate;
  condition: string | null | undefined;
}

function formatConstant({ type, input }: ExpressionInput, value: string): string {
  if (type === 'number') {
    return formatFieldValue({ id: input.id, label: input.label, type }, value);
  }
  return formatFieldValue(input, type === 'list' ? [value] : value) || value;
}

const NO_BREAK_SPACE = '\u00a0';
/** A label of this length fits one line of the narrowest route step. */
const MAX_UNBROKEN_LABEL_LENGTH = 16;

/** Pads `label`. A short one moves to the next line whole, and a long one wraps between words. */
function formatChip(label: string): string {
  const isShort = label.length <= MAX_UNBROKEN_LABEL_LENGTH;
  return NO_BREAK_SPACE + (isShort ? label.replace(/ /g, NO_BREAK_SPACE) : label) + NO_BREAK_SPACE;
}

/** A condition in words, with its fields as chips. */
export function ConditionSummary({
  template,
  condition,
}: ConditionSummaryProps): React.JSX.Element {
  const inputs = listExpressionInputs({ template, kind: 'condition' });
  const group = parseClauses(condition ?? '', inputs);
  if (!group || group.clauses.length === 0) {
    return <AppText>{describeCondition(template, condition)}</AppText>;
  }
  return (
    <AppText style={styles.text}>
      {group.clauses.map(({ name, operator, value }, index) => {
        const subject = findInput(inputs, name);
        return (
          subject && (
            <Text key={index}>
              {index > 0 && ` ${group.joiner.toLowerCase()} `}
              <Text style={styles.chip}>{formatChip(getInputLabel(subject))}</Text>
              {` ${getOperatorLabel(operator, subject)}`}
              {!isUnaryOperator(operator) && (
                <Text style={styles.value}>{` ${formatConstant(subject, value)}`}</Text>
              )}
            </Text>
          )
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: spacing.xl },
  chip: { color: colors.primary, backgroundColor: colors.tint, borderRadius: spacing.xs },
  value: { fontWeight: '700' },
});
