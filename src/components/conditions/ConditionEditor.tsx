import {
  listExpressionInputs,
  type CompiledTemplate,
  type ExpressionInput,
  type ExpressionScope,
} from '@triplicate/form-engine';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Button } from '../base';
import { ClauseList } from './ClauseList';
import { formatClauses, parseClauses, type ClauseGroup } from './clauses';
import { FormulaEditor } from './FormulaEditor';

interface ConditionEditorProps {
  template: CompiledTemplate;
  value: string | null | undefined;
  /** Called with null for no condition. The text can be incomplete: validate it before saving. */
  onChange: (value: string | null) => void;
  /** Says what applies without a condition. */
  emptyText?: string;
  /** The table whose row the condition is evaluated for. */
  tableId?: string;
  /** Leaves fields out of the pickers, such as those that would form a cycle. */
  isInputExcluded?: (input: ExpressionInput) => boolean;
}

/** Edits a condition with pickers or, where they cannot express it, as a formula. */
export function ConditionEditor({
  template,
  value,
  onChange,
  emptyText = 'Always',
  tableId,
  isInputExcluded,
}: ConditionEditorProps): React.JSX.Element {
  const source = value ?? '';
  const scope = useMemo(
    (): ExpressionScope => ({ template, kind: 'condition', tableId }),
    [template, tableId],
  );
  const inputs = useMemo(() => listExpressionInputs(scope), [scope]);
  const subjects = inputs.filter(input => !input.summedTable && !isInputExcluded?.(input));
  const [isFormulaMode, setIsFormulaMode] = useState(false);
  // An unfinished rule cannot be parsed back, so the last edited rules are kept beside their text.
  const [editedGroup, setEditedGroup] = useState<ClauseGroup | null>(null);
  const group =
    editedGroup && formatClauses(editedGroup, inputs) === source
      ? editedGroup
      : parseClauses(source, subjects);
  const hasPickers = group !== null && !isFormulaMode;

  function changeGroup(newGroup: ClauseGroup): void {
    setEditedGroup(newGroup);
    onChange(formatClauses(newGroup, inputs) || null);
  }

  function changeFormula(formula: string): void {
    setIsFormulaMode(true);
    onChange(formula || null);
  }

  return (
    <View style={styles.editor}>
      {hasPickers ? (
        <ClauseList
          group={group}
          subjects={subjects}
          emptyText={emptyText}
          onChange={changeGroup}
        />
      ) : (
        <FormulaEditor
          label="Condition"
          scope={scope}
          value={source}
          onChange={changeFormula}
          isInputExcluded={isInputExcluded}
        />
      )}
      <Button
        variant="link"
        icon={hasPickers ? 'functions' : 'rule'}
        label={hasPickers ? 'Write as a formula' : 'Use simple rules'}
        disabled={group === null}
        onPress={() => setIsFormulaMode(hasPickers)}
        style={styles.modeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  modeButton: { alignSelf: 'flex-start' },
});
