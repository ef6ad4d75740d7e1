import { updateInput, type InputChanges } from '../../../utils/templateEdits/fieldEdits';
import type { Input, InputPath } from '../../../utils/templateEdits/selection';
import { useBuilder } from '../BuilderContext';

/** The props of every group of settings for a field or column. */
export interface InputSettingsProps<T extends Input = Input> {
  input: T;
  path: InputPath;
}

interface InputEditor {
  /** One undo step. */
  setProperties(changes: InputChanges): void;
  /** For keystrokes: consecutive changes of the same properties are one undo step. */
  typeProperties(changes: InputChanges): void;
}

export function useInputEditor(path: InputPath): InputEditor {
  const editDefinition = useBuilder(state => state.editDefinition);
  return {
    setProperties: changes => editDefinition(definition => updateInput(definition, path, changes)),
    typeProperties: changes =>
      editDefinition(definition => updateInput(definition, path, changes), {
        mergeKey: Object.keys(changes).join(),
      }),
  };
}
