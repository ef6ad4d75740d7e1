import { hasValue, type LookupBinding } from '@triplicate/form-engine';
import { useLookupLists } from '../../../hooks/useLookupLists';
import type { Schemas } from '../../../services/api/apiTypes';
import { formatCount } from '../../../utils/format';
import { findField } from '../../../utils/templateEdits/selection';
import { FieldFrame, QueryView, SelectField } from '../../base';
import { useBuilder } from '../BuilderContext';
import { toFieldOptions } from './fieldOptions';
import { PairList } from './PairList';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

const FILLABLE_TYPES = ['text', 'number', 'date', 'option', 'checkbox'];

/** Binds an option field or column to a lookup list, and maps the list's other columns. */
export function LookupSettings({ input, path }: InputSettingsProps): React.JSX.Element {
  const template = useBuilder(state => state.template);
  const { setProperties } = useInputEditor(path);
  const listsQuery = useLookupLists();
  const { lookup } = input;
  const siblings = path.columnId
    ? (findField(template.definition, path.fieldId)?.columns ?? [])
    : template.fields;
  const targets = siblings.filter(
    other => other.id !== input.id && FILLABLE_TYPES.includes(other.type) && hasValue(other),
  );

  function bindList(list: Schemas['LookupList'] | undefined): void {
    if (list && list.id !== lookup?.listId) {
      const valueColumn = list.columns[0]?.name ?? '';
      setProperties({ lookup: { listId: list.id, valueColumn, fills: [] }, defaultValue: null });
    }
  }

  function renderBinding(binding: LookupBinding, list: Schemas['LookupList']): React.JSX.Element {
    const columnOptions = list.columns.map(({ name }) => ({ value: name, label: name }));
    return (
      <>
        <SelectField
          label="Column to show"
          options={columnOptions}
          value={binding.valueColumn}
          onChange={valueColumn => setProperties({ lookup: { ...binding, valueColumn } })}
        />
        <FieldFrame label="Choosing a row also fills in">
          <PairList
            pairs={binding.fills.map(fill => ({ source: fill.column, target: fill.targetId }))}
            sources={columnOptions}
            getTargets={column => toFieldOptions(targets, column)}
            addLabel="Copy a column"
            onChange={pairs => {
              const fills = pairs.map(pair => ({ column: pair.source, targetId: pair.target }));
              setProperties({ lookup: { ...binding, fills } });
            }}
          />
        </FieldFrame>
      </>
    );
  }

  return (
    <QueryView query={listsQuery} isInline>
      {lists => {
        const boundList = lists.find(list => list.id === lookup?.listId);
        return (
          <>
            <SelectField
              label="Lookup list"
              options={lists.map(({ id, name, rowCount }) => ({
                value: id,
                label: name,
                description: formatCount(rowCount, 'row'),
              }))}
              value={lookup?.listId ?? null}
              emptyMessage="Import a spreadsheet under Lookup lists first."
              error={lookup && !boundList ? 'This list no longer exists. Choose another.' : null}
              onChange={listId => bindList(lists.find(list => list.id === listId))}
            />
            {lookup && boundList && renderBinding(lookup, boundList)}
          </>
        );
      }}
    </QueryView>
  );
}
