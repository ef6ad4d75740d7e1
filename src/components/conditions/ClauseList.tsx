import type { ExpressionInput, LogicalOperator } from '@triplicate/form-engine';
import { useState } from 'react';
import { AppText, Button, OptionPicker, PillGroup, type Option } from '../base';
import { ClauseCard } from './ClauseCard';
import { createClause, findInput, type Clause, type ClauseGroup } from './clauses';
import { toInputOptions } from './inputOptions';

const JOINER_OPTIONS: Option<LogicalOperator>[] = [
  { value: 'AND', label: 'All rules' },
  { value: 'OR', label: 'Any rule' },
];

interface ClauseListProps {
  group: ClauseGroup;
  subjects: readonly ExpressionInput[];
  emptyText: string;
  onChange: (group: ClauseGroup) => void;
}

export function ClauseList({
  group,
  subjects,
  emptyText,
  onChange,
}: ClauseListProps): React.JSX.Element {
  const [isPicking, setIsPicking] = useState(false);
  const { clauses } = group;
  const setClauses = (newClauses: Clause[]): void => onChange({ ...group, clauses: newClauses });

  function addClause(name: string): void {
    const subject = findInput(subjects, name);
    if (subject) {
      setClauses([...clauses, createClause(subject)]);
    }
  }

  return (
    <>
      {clauses.length === 0 && <AppText color="muted">{emptyText}</AppText>}
      {clauses.length > 1 && (
        <PillGroup
          shape="box"
          label="Rules that must be true"
          options={JOINER_OPTIONS}
          value={group.joiner}
          onChange={joiner => onChange({ ...group, joiner })}
        />
      )}
      {clauses.map((clause, index) => (
        <ClauseCard
          key={`${index}:${clause.name}`}
          clause={clause}
          position={index + 1}
          subjects={subjects}
          onChange={changed =>
            setClauses(clauses.map((other, i) => (i === index ? changed : other)))
          }
          onRemove={() => setClauses(clauses.filter((_, i) => i !== index))}
        />
      ))}
      <Button
        label="Add a rule"
        icon="add"
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionPicker
          title="Which field decides?"
          options={toInputOptions(subjects)}
          selectedValues={[]}
          emptyMessage="A rule needs another field to read. Add one first."
          onSelect={addClause}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
