import {
  listExpressionInputs,
  validateExpression,
  type ExpressionInput,
  type ExpressionScope,
} from '@triplicate/form-engine';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../config/theme';
import { Banner, FieldFrame, OptionPicker, Pill } from '../base';
import { findInput } from './clauses';
import { describeExpressionIssue } from './describeExpressionIssue';
import { FormulaInput } from './FormulaInput';
import { FormulaPreview } from './FormulaPreview';
import { insertSnippet, splitFormula, type Snippet, type TextSelection } from './formulaText';
import { toInputOptions } from './inputOptions';

const SNIPPETS: Record<ExpressionScope['kind'], Record<string, Snippet>> = {
  formula: {
    IF: { before: 'IF(', after: ', , )' },
    SUM: { before: 'SUM(', after: ')' },
    ROUND: { before: 'ROUND(', after: ', 2)' },
  },
  condition: {
    AND: { before: 'AND ', after: '' },
    OR: { before: 'OR ', after: '' },
    SUM: { before: 'SUM(', after: ')' },
  },
};

const PLACEHOLDERS = { formula: 'quantity * price', condition: 'total > 500' };

interface FormulaEditorProps {
  label: string;
  scope: ExpressionScope;
  value: string;
  onChange: (value: string) => void;
  /** The decimals that the live result is rounded to. */
  decimals?: number;
  isInputExcluded?: (input: ExpressionInput) => boolean;
}

/** A formula input with field and function insertion, a marked error and a live result. */
export function FormulaEditor({
  label,
  scope,
  value,
  onChange,
  decimals,
  isInputExcluded,
}: FormulaEditorProps): React.JSX.Element {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection | null>(null);
  // Set only after an insertion: a selection that is always controlled makes Android's caret jump.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const [isPicking, setIsPicking] = useState(false);
  const inputs = useMemo(() => listExpressionInputs(scope), [scope]);
  const issue = value.trim() === '' ? null : validateExpression(scope, value);

  function getSelection(): TextSelection {
    return selectionRef.current ?? { start: value.length, end: value.length };
  }

  function insertAtCaret(snippet: Snippet): void {
    const { text, caretIndex } = insertSnippet(value, getSelection(), snippet);
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setForcedSelection(selectionRef.current);
    onChange(text);
    inputRef.current?.focus();
  }

  function insertName(name: string): void {
    const isInsideSum = /SUM\([^()]*$/i.test(value.slice(0, getSelection().start));
    const needsSum = findInput(inputs, name)?.summedTable && !isInsideSum;
    insertAtCaret({ before: needsSum ? `SUM(${name})` : name, after: '' });
  }

  function changeText(text: string): void {
    setForcedSelection(undefined);
    selectionRef.current = null;
    onChange(text);
  }

  return (
    <View style={styles.editor}>
      <FieldFrame label={label}>
        <FormulaInput
          ref={inputRef}
          aria-label={label}
          placeholder={`For example: ${PLACEHOLDERS[scope.kind]}`}
          value={value}
          segments={splitFormula(value, new Set(inputs.map(input => input.name)), issue)}
          selection={forcedSelection}
          onChangeText={changeText}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
            setForcedSelection(undefined);
          }}
        />
      </FieldFrame>
      <View style={styles.snippets}>
        <Pill icon="add" label="Field" onPress={() => setIsPicking(true)} />
        {Object.entries(SNIPPETS[scope.kind]).map(([name, snippet]) => (
          <Pill key={name} label={name} onPress={() => insertAtCaret(snippet)} />
        ))}
      </View>
      {issue ? (
        <Banner isInline tone="danger" message={describeExpressionIssue(issue, value)} />
      ) : (
        <FormulaPreview scope={scope} source={value} inputs={inputs} decimals={decimals} />
      )}
      {isPicking && (
        <OptionPicker
          title="Insert a field"
          options={toInputOptions(inputs.filter(input => !isInputExcluded?.(input)))}
          selectedValues={[]}
          emptyMessage="Add the fields that this formula should read first."
          onSelect={insertName}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  snippets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
