import type { ExpressionInput } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { IconButton, SelectField } from '../base';
import {
  createClause,
  findInput,
  getOperatorLabel,
  getOperators,
  isUnaryOperator,
  type Clause,
} from './clauses';
import { ConstantField } from './ConstantField';
import { toInputOptions } from './inputOptions';

interface ClauseCardProps {
  clause: Clause;
  /** One-based, for screen readers. */
  position: number;
  subjects: readonly ExpressionInput[];
  onChange: (clause: Clause) => void;
  onRemove: () => void;
}

export function ClauseCard({
  clause,
  position,
  subjects,
  onChange,
  onRemove,
}: ClauseCardProps): React.JSX.Element {
  const subject = findInput(subjects, clause.name);

  function changeSubject(name: string): void {
    const newSubject = findInput(subjects, name);
    if (newSubject && name !== clause.name) {
      onChange(createClause(newSubject));
    }
  }

  return (
    <View role="group" aria-label={`Rule ${position}`} style={styles.card}>
      <View style={styles.row}>
        <SelectField
          label="Field"
          isLabelHidden
          options={toInputOptions(subjects)}
          value={clause.name}
          onChange={changeSubject}
          style={styles.subject}
        />
        <IconButton
          icon="close"
          label={`Remove rule ${position}`}
          color="muted"
          onPress={onRemove}
        />
      </View>
      {subject && (
        <View style={[styles.row, styles.wrapping]}>
          <SelectField
            label="Comparison"
            isLabelHidden
            options={getOperators(subject).map(operator => ({
              value: operator,
              label: getOperatorLabel(operator, subject),
            }))}
            value={clause.operator}
            onChange={operator => onChange({ ...clause, operator })}
            style={styles.part}
          />
          {!isUnaryOperator(clause.operator) && (
            <ConstantField
              label="Value"
              isLabelHidden
              subject={subject}
              value={clause.value}
              hint={clause.value === '' ? 'Enter a value to finish this rule.' : undefined}
              onChange={value => onChange({ ...clause, value })}
              style={styles.part}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  subject: { flex: 1 },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
});
