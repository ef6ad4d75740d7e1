import type { Schemas } from '../../../services/api/apiTypes';
import { findField, findSelectedSection } from '../../../utils/templateEdits/selection';
import { useBuilder } from '../BuilderContext';
import { ColumnInspector } from './ColumnInspector';
import { FieldInspector } from './FieldInspector';
import { SectionInspector } from './SectionInspector';
import { TemplateInspector } from './TemplateInspector';

/** The settings of the selected item, or of the whole template. */
export function Inspector({ record }: { record: Schemas['Template'] }): React.JSX.Element {
  const { draft, selection, selectionKey } = useBuilder(state => state);
  const section = findSelectedSection(draft.definition, selection);
  if (selection?.kind === 'field') {
    const field = findField(draft.definition, selection.fieldId);
    const column = field?.columns?.find(({ id }) => id === selection.columnId);
    if (field) {
      return column ? (
        <ColumnInspector key={selectionKey} table={field} column={column} />
      ) : (
        <FieldInspector key={selectionKey} field={field} />
      );
    }
  }
  return section ? (
    <SectionInspector key={selectionKey} section={section} />
  ) : (
    <TemplateInspector record={record} />
  );
}
