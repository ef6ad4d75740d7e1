import { type FormState, getFieldState, getProgress, type Section } from '@triplicate/form-engine';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colors, radii, shadows, sizes, spacing } from '../../config/theme';
import { formatCount } from '../../utils/format';
import { AppText, Icon, type IconName, ProgressBar, Touchable } from '../base';
import { listVisibleSections } from './formItems';
import { useScopedSelector, useSessionSelector, useViewSelector } from './FormViewContext';
import { getSectionScope } from './scopedStores';

export const SECTION_INDEX_WIDTH = 254;
const INITIAL_LINK_COUNT = 14;

type SectionStatus = 'complete' | 'incomplete' | 'needsAttention' | 'untouched';

const STATUS_APPEARANCES: Record<SectionStatus, { icon: IconName; color: string; text: string }> = {
  complete: { icon: 'check-circle', color: colors.success, text: 'complete' },
  incomplete: { icon: 'radio-button-unchecked', color: colors.muted, text: 'not complete' },
  needsAttention: { icon: 'error', color: colors.dangerMarker, text: 'needs attention' },
  untouched: { icon: 'radio-button-unchecked', color: colors.muted, text: 'optional' },
};

function getSectionStatus(formState: FormState, section: Section): SectionStatus {
  const fieldStates = section.fields.map(field => getFieldState(formState, field.id));
  if (fieldStates.some(({ isMissing, issue }) => isMissing || issue)) {
    return 'incomplete';
  }
  const hasAnswer = fieldStates.some(
    ({ value }, index) => value !== null && section.fields[index].type !== 'calculated',
  );
  return hasAnswer ? 'complete' : 'untouched';
}

interface SectionIndexProps {
  /** A strip above the sheet instead of a column beside it. */
  isHorizontal: boolean;
  onSelect: (sectionId: string) => void;
}

export const SectionIndex = memo(function SectionIndexBase({
  isHorizontal,
  onSelect,
}: SectionIndexProps): React.JSX.Element {
  const sections = useScopedSelector(
    'structure',
    useShallow(state => listVisibleSections(state.formState)),
  );
  return (
    <View
      role="navigation"
      aria-label="Sections"
      style={isHorizontal ? styles.strip : styles.column}
    >
      <FormProgress />
      <FlatList
        data={sections}
        renderItem={({ item }) => <SectionLink section={item} onSelect={onSelect} />}
        initialNumToRender={INITIAL_LINK_COUNT}
        windowSize={3}
        horizontal={isHorizontal}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.links}
      />
    </View>
  );
});

function FormProgress(): React.ReactNode {
  const completedCount = useSessionSelector(state => getProgress(state.formState).completedCount);
  const requiredCount = useSessionSelector(state => getProgress(state.formState).requiredCount);
  const text = `${completedCount} of ${formatCount(requiredCount, 'required field')} done`;
  return (
    requiredCount > 0 && (
      <View style={styles.progress}>
        <AppText variant="label" color="label">
          {text}
        </AppText>
        <ProgressBar label={text} completedCount={completedCount} totalCount={requiredCount} />
      </View>
    )
  );
}

const SectionLink = memo(function SectionLinkBase({
  section,
  onSelect,
}: Pick<SectionIndexProps, 'onSelect'> & { section: Section }): React.JSX.Element {
  const status = useScopedSelector(getSectionScope(section.id), state =>
    getSectionStatus(state.formState, section),
  );
  const isActive = useViewSelector(state => state.activeSectionId === section.id);
  const hasCheckedAnswers = useViewSelector(state => state.hasCheckedAnswers);
  const { icon, color, text } =
    STATUS_APPEARANCES[status === 'incomplete' && hasCheckedAnswers ? 'needsAttention' : status];
  return (
    <Touchable
      role="link"
      aria-label={`${section.title} section, ${text}`}
      onPress={() => onSelect(section.id)}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="bodyStrong"
        color={isActive ? 'primary' : 'text'}
        style={[styles.linkLabel, !isActive && styles.inactiveLabel]}
      >
        {section.title}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  column: { width: SECTION_INDEX_WIDTH, gap: spacing.md, paddingTop: 20, paddingLeft: 22 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  progress: { gap: 6, paddingHorizontal: 14 },
  links: { gap: spacing.xs, padding: 2 },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  activeLink: { backgroundColor: colors.surface, boxShadow: shadows.card },
  linkLabel: { flexShrink: 1 },
  inactiveLabel: { fontWeight: '600' },
});
