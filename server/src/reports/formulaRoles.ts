import {
  getFields,
  parseExpression,
  type Expression,
  type Field,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';

/** How a template's formulas use its inputs. A path is `field` or `table.column`. */
export interface FormulaRoles {
  /** Arguments of `SUM`. */
  summedPaths: Set<string>;
  /** Read outside any product of variables. */
  termPaths: Set<string>;
  /** Multiplied or divided by another variable. */
  scaledPaths: Set<string>;
  /** Calculated with `SUM`, with a product of variables, and with a division by a variable. */
  sumPaths: Set<string>;
  productPaths: Set<string>;
  quotientPaths: Set<string>;
  /** The two factors of each plain product that yields money. */
  moneyFactors: string[][];
}

export function getInputPath(inputId: string, tableFieldId: string | null): string {
  return tableFieldId === null ? inputId : `${tableFieldId}.${inputId}`;
}

function addFormulaRoles(
  roles: FormulaRoles,
  input: Field | TableColumn,
  table: Field | null,
): void {
  const inputPath = getInputPath(input.id, table?.id ?? null);
  const resolveName = (name: string): string =>
    table?.columns?.some(column => column.id === name) ? getInputPath(name, table.id) : name;
  const getNamedPaths = (nodes: Expression[]): string[] =>
    nodes.flatMap(node => (node.kind === 'name' ? [resolveName(node.value)] : []));

  function visitNode(node: Expression, isScaled: boolean): void {
    if (node.kind === 'name') {
      (isScaled ? roles.scaledPaths : roles.termPaths).add(resolveName(node.value));
    } else if (node.kind === 'sign') {
      visitNode(node.operand, isScaled);
    } else if (node.kind === 'call') {
      if (node.name === 'SUM') {
        roles.sumPaths.add(inputPath);
        getNamedPaths(node.operands).forEach(path => roles.summedPaths.add(path));
      }
      node.operands.forEach(operand => visitNode(operand, isScaled));
    } else if (node.kind === 'arithmetic') {
      const variables = [node.first, ...node.steps.map(step => step.operand)].filter(
        operand => operand.kind !== 'number',
      );
      const divisions = node.steps.filter(step => step.operator === '/');
      const isProduct = variables.length > 1 && ['*', '/'].includes(node.steps[0].operator);
      if (divisions.some(step => step.operand.kind !== 'number')) {
        roles.quotientPaths.add(inputPath);
      } else if (isProduct) {
        roles.productPaths.add(inputPath);
      }
      if (isProduct && input.isCurrency && variables.length === 2 && divisions.length === 0) {
        roles.moneyFactors.push(getNamedPaths(variables));
      }
      variables.forEach(operand => visitNode(operand, isScaled || isProduct));
    }
  }

  const syntax = input.type === 'calculated' && parseExpression(input.formula ?? '');
  if (syntax && 'kind' in syntax) {
    visitNode(syntax, false);
  }
}

export function findFormulaRoles(definition: TemplateDefinition): FormulaRoles {
  const roles: FormulaRoles = {
    summedPaths: new Set(),
    termPaths: new Set(),
    scaledPaths: new Set(),
    sumPaths: new Set(),
    productPaths: new Set(),
    quotientPaths: new Set(),
    moneyFactors: [],
  };
  for (const field of getFields(definition)) {
    addFormulaRoles(roles, field, null);
    field.columns?.forEach(column => addFormulaRoles(roles, column, field));
  }
  return roles;
}
