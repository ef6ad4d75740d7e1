import {
  compileTemplate,
  isDecimalString,
  type CompiledTemplate,
  type Field,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';

import type { Answer } from '../rendering/resolveForm';

export type Input = Field | TableColumn;

type GraphNode = CompiledTemplate['nodes'][number];

export interface CalculatedAmount {
  input: Input;
  value: string;
}

/** Lists the visible calculated fields and column totals that have a numeric value. */
export function listCalculatedAmounts(answers: Answer[]): CalculatedAmount[] {
  return answers
    .flatMap<{ column: Input; value: Answer['value'] } | null>(
      ({ field, value, table }) => table?.totals ?? [{ column: field, value }],
    )
    .flatMap(cell =>
      cell?.column.type === 'calculated' && isDecimalString(cell.value)
        ? [{ input: cell.column, value: cell.value }]
        : [],
    );
}

/** The lookup returns an input and every input and table that it reads, at any depth. */
export function createDependencyLookup(
  definition: TemplateDefinition,
): (input: Input) => Set<Input> {
  const nodesByInput = new Map<Input, GraphNode>(
    compileTemplate(definition).nodes.flatMap(node =>
      node.kind === 'section' ? [] : [[node.input, node] as const],
    ),
  );
  return input => {
    const inputs = new Set([input]);
    // The iteration includes the entries that are added during it.
    for (const current of inputs) {
      const node = nodesByInput.get(current);
      if (node?.kind === 'column') {
        inputs.add(node.tableNode.input);
      }
      if (current.type === 'calculated') {
        node?.dependencies.forEach(other => other.kind !== 'section' && inputs.add(other.input));
      }
    }
    return inputs;
  };
}
