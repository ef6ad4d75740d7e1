import type { FieldType, PageRect, Section } from '@triplicate/form-engine';
import { addPageField, setPageRect } from '../../../utils/paperEdits';
import { createField } from '../../../utils/templateEdits/fieldEdits';
import { PageDesigner } from '../../paper/PageDesigner';
import { useBuilder } from '../BuilderContext';
import { useReveal } from './useReveal';

/** The body of a section whose fields sit on an imported page. */
export function SectionPage({ section }: { section: Section }): React.JSX.Element {
  const { draft, issues, selection, selectItem, editDefinition } = useBuilder(state => state);
  const selectedField = section.fields.find(
    field => selection?.kind === 'field' && field.id === selection.fieldId,
  );
  const selectedBoxRef = useReveal(
    selectedField !== undefined,
    `${selectedField?.id}/${selectedField?.pageRect?.y}`,
  );

  function drawField(type: FieldType, rect: PageRect): void {
    const field = createField(draft.definition, type);
    editDefinition(definition => addPageField(definition, section.id, field, rect), {
      selection: { kind: 'field', fieldId: field.id },
    });
  }

  return (
    <PageDesigner
      section={section}
      selectedFieldId={selectedField?.id}
      selectedBoxRef={selectedBoxRef}
      invalidFieldIds={new Set(issues.flatMap(issue => issue.fieldId ?? []))}
      onSelectField={fieldId => selectItem({ kind: 'field', fieldId })}
      onMoveField={(fieldId, rect) =>
        editDefinition(definition => setPageRect(definition, fieldId, rect))
      }
      onDrawField={drawField}
    />
  );
}
