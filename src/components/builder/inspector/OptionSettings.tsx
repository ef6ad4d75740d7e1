import { useState } from 'react';
import { SwitchRow, type Option } from '../../base';
import { ChoiceField } from './controls';
import { LookupSettings } from './LookupSettings';
import { OptionList } from './OptionList';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

const SOURCE_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'My own list' },
  { value: true, label: 'Lookup list' },
];

export function OptionSettings({ input, path }: InputSettingsProps): React.JSX.Element {
  const { setProperties } = useInputEditor(path);
  // A binding exists only once a list has been chosen.
  const [isChoosingList, setIsChoosingList] = useState(false);
  const isLookup = isChoosingList || Boolean(input.lookup);

  function changeSource(usesLookup: boolean): void {
    setIsChoosingList(usesLookup);
    setProperties(usesLookup ? { multiple: undefined, defaultValue: null } : { lookup: null });
  }

  return (
    <>
      <ChoiceField
        label="Choose from"
        options={SOURCE_OPTIONS}
        value={isLookup}
        onChange={changeSource}
      />
      {isLookup ? (
        <LookupSettings input={input} path={path} />
      ) : (
        <OptionList input={input} path={path} />
      )}
      {!isLookup && path.columnId === undefined && (
        <SwitchRow
          label="Allow several choices"
          value={'multiple' in input && input.multiple === true}
          onChange={multiple => setProperties({ multiple, defaultValue: null })}
        />
      )}
    </>
  );
}
