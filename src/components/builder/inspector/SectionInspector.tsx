import type { Section } from '@triplicate/form-engine';
import { formatCount } from '../../../utils/format';
import { findUsages } from '../../../utils/templateEdits/references';
import {
  deleteSection,
  duplicateSection,
  moveSection,
  updateSection,
} from '../../../utils/templateEdits/sectionEdits';
import { getSectionName } from '../../../utils/templateEdits/selection';
import { FieldFrame, TextField } from '../../base';
import { ConditionEditor } from '../../conditions';
import { useBuilder } from '../BuilderContext';
import { SECTION_APPEARANCE } from '../paletteItems';
import { ItemActions, MoveButtons } from './controls';
import { InspectorFrame } from './InspectorFrame';

const MAX_TITLE_LENGTH = 200;

export function SectionInspector({ section }: { section: Section }): React.JSX.Element {
  const { template, editDraft, editDefinition } = useBuilder(state => state);
  const { sections } = template.definition;
  const index = sections.indexOf(section);
  const name = getSectionName(section);

  function typeProperties(changes: Partial<Section>): void {
    editDefinition(
      definition => updateSection(definition, section.id, current => ({ ...current, ...changes })),
      { mergeKey: Object.keys(changes).join() },
    );
  }

  function addCopy(): void {
    const { definition, sectionId } = duplicateSection(template.definition, section);
    editDraft({ definition }, { selection: { kind: 'section', sectionId } });
  }

  function moveToIndex(newIndex: number): void {
    const gapIndex = newIndex > index ? newIndex + 1 : newIndex;
    editDefinition(definition => moveSection(definition, section.id, gapIndex));
  }

  function getUsages(): string[] {
    const paths = section.fields.map(field => ({ fieldId: field.id }));
    return findUsages(template.definition, paths);
  }

  return (
    <InspectorFrame
      icon={SECTION_APPEARANCE.icon}
      title={name}
      subtitle={
        section.fields.length === 0
          ? 'Empty section'
          : `Section with ${formatCount(section.fields.length, 'field')}`
      }
      actions={
        <ItemActions
          name={name}
          onDuplicate={addCopy}
          getUsages={getUsages}
          onDelete={() =>
            editDefinition(definition => deleteSection(definition, section), { selection: null })
          }
        />
      }
    >
      <TextField
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        value={section.title}
        onChangeText={title => typeProperties({ title })}
      />
      <FieldFrame label="Show this section only if">
        <ConditionEditor
          template={template}
          value={section.showIf}
          emptyText="It is always shown."
          isInputExcluded={candidate => candidate.section === section}
          onChange={showIf => typeProperties({ showIf })}
        />
      </FieldFrame>
      <MoveButtons
        labels={['Move up', 'Move down']}
        index={index}
        itemCount={sections.length}
        onMove={moveToIndex}
      />
    </InspectorFrame>
  );
}
