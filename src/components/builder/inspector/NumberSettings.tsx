import { isNumericField, type ExpressionScope } from '@triplicate/form-engine';
import { useMemo } from 'react';
import { SwitchRow } from '../../base';
import { FormulaEditor } from '../../conditions';
import { DecimalField } from '../../conditions/DecimalField';
import { useBuilder } from '../BuilderContext';
import { ChoiceField, ControlRow, controlStyles } from './controls';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

const DEFAULT_DECIMALS = 2;
const DECIMAL_OPTIONS = [0, 1, 2, 3, 4].map(count => ({ value: count, label: String(count) }));
const ENTRY_DECIMAL_OPTIONS = [{ value: undefined, label: 'Any' }, ...DECIMAL_OPTIONS.slice(0, -1)];

function CurrencySwitch({ input, path }: InputSettingsProps): React.JSX.Element {
  const { setProperties } = useInputEditor(path);
  return (
    <SwitchRow
      label="Show as money"
      value={input.isCurrency ?? false}
      onChange={isCurrency => setProperties({ isCurrency })}
    />
  );
}

export function NumberSettings({ input, path }: InputSettingsProps): React.JSX.Element {
  const { setProperties, typeProperties } = useInputEditor(path);
  const renderLimitField = (property: 'min' | 'max', label: string): React.JSX.Element => (
    <DecimalField
      label={label}
      placeholder="No limit"
      value={String(input[property] ?? '')}
      onChange={text => typeProperties({ [property]: text === '' ? null : Number(text) })}
      maxLength={15}
      style={controlStyles.fill}
    />
  );
  return (
    <>
      <ChoiceField<number | undefined>
        label="Decimals"
        options={ENTRY_DECIMAL_OPTIONS}
        value={input.decimals}
        onChange={decimals => setProperties({ decimals })}
      />
      <ControlRow>
        {renderLimitField('min', 'Lowest value')}
        {renderLimitField('max', 'Highest value')}
      </ControlRow>
      <CurrencySwitch input={input} path={path} />
    </>
  );
}

export function FormulaSettings({ input, path }: InputSettingsProps): React.JSX.Element {
  const { setProperties, typeProperties } = useInputEditor(path);
  const template = useBuilder(state => state.template);
  const hasProblem = useBuilder(({ issues }) =>
    issues.some(issue => issue.fieldId === path.fieldId),
  );
  const tableId = path.columnId === undefined ? undefined : path.fieldId;
  const scope = useMemo(
    (): ExpressionScope => ({ template, kind: 'formula', tableId }),
    [template, tableId],
  );
  const decimals = input.decimals ?? DEFAULT_DECIMALS;
  return (
    <>
      <FormulaEditor
        label="Formula"
        scope={scope}
        value={input.formula ?? ''}
        decimals={decimals}
        isInputExcluded={candidate => candidate.input === input}
        onChange={formula => typeProperties({ formula })}
      />
      {(hasProblem || isNumericField(template, path.fieldId, path.columnId)) && (
        <>
          <ChoiceField
            label="Decimals"
            options={DECIMAL_OPTIONS}
            value={decimals}
            onChange={count => setProperties({ decimals: count })}
          />
          <CurrencySwitch input={input} path={path} />
        </>
      )}
    </>
  );
}
