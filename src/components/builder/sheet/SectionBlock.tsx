import { describeCondition, type Section } from '@triplicate/form-engine';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../config/theme';
import { moveSection } from '../../../utils/templateEdits/sectionEdits';
import { getSectionHeading } from '../../../utils/getSectionHeading';
import { getSectionName, type Selection } from '../../../utils/templateEdits/selection';
import { AppText, Badge, Icon } from '../../base';
import { SECTION_GAP } from '../../sheet/PaperSheet';
import { useBuilder, useBuilderContext } from '../BuilderContext';
import { Draggable } from '../drag/Draggable';
import { SECTION_APPEARANCE } from '../paletteItems';
import { SectionGrid } from './SectionGrid';
import { SectionPage } from './SectionPage';
import { useReveal } from './useReveal';

interface SectionBlockProps {
  section: Section;
  index: number;
}

function SectionBand({ section, index }: SectionBlockProps): React.JSX.Element {
  const selectItem = useBuilder(state => state.selectItem);
  const editDefinition = useBuilder(state => state.editDefinition);
  const isSelected = useBuilder(
    ({ selection }) => selection?.kind === 'section' && selection.sectionId === section.id,
  );
  const hasProblem = useBuilder(({ issues }) =>
    issues.some(issue => issue.sectionId === section.id && issue.fieldId === undefined),
  );
  const conditionText = useBuilder(({ template }) =>
    section.showIf ? describeCondition(template, section.showIf) : null,
  );
  const viewRef = useReveal(isSelected, index);
  const selection: Selection = { kind: 'section', sectionId: section.id };
  const title = getSectionName(section);

  return (
    <Draggable
      ref={viewRef}
      accessibilityHint="Opens the settings of this section"
      isGrabbed={isSelected}
      item={{
        kind: 'section',
        label: title,
        icon: SECTION_APPEARANCE.icon,
        onDrop: gapIndex =>
          editDefinition(definition => moveSection(definition, section.id, gapIndex), {
            selection,
          }),
      }}
      onPress={() => selectItem(selection)}
      style={styles.band}
    >
      <View style={styles.titleRow}>
        <Icon name="drag-indicator" size={18} />
        <AppText variant="overline" color="primary" style={styles.title}>
          {getSectionHeading({ ...section, title }, index + 1)}
        </AppText>
      </View>
      {hasProblem && <Badge tone="danger" icon="error" label="Check the condition" />}
      {!hasProblem && conditionText && (
        <View style={styles.condition}>
          <Badge tone="warning" icon="visibility" label={`Shown if ${conditionText}`} />
        </View>
      )}
      {isSelected && <View style={styles.outline} />}
    </Draggable>
  );
}

/** A section on the builder's sheet: its band, then its body. */
export const SectionBlock = memo(function SectionBlockContent({
  section,
  index,
}: SectionBlockProps): React.JSX.Element {
  const { dragController } = useBuilderContext();
  return (
    <View style={styles.gap}>
      <View ref={dragController.createViewRef(section.id)} collapsable={false}>
        <SectionBand section={section} index={index} />
        {section.page ? <SectionPage section={section} /> : <SectionGrid section={section} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  gap: { paddingTop: SECTION_GAP },
  band: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.tint,
  },
  titleRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, fontSize: 13, fontWeight: '800' },
  condition: { flexShrink: 1 },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.focus,
    pointerEvents: 'none',
  },
});
