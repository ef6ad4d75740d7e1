import { areValuesEqual, type TemplateIssue } from '@triplicate/form-engine';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import {
  AppText,
  Banner,
  IconButton,
  IconTile,
  useBottomClearance,
  type IconName,
} from '../../base';
import { useBuilder } from '../BuilderContext';
import { describeIssue } from '../problems';

interface InspectorFrameProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Replaces the icon with a back button. */
  back?: { label: string; onPress: () => void };
  actions?: React.ReactNode;
}

/** An expression's editor marks its own error, but an option's editor is closed by default. */
function isShownElsewhere({ code, position, optionValue }: TemplateIssue): boolean {
  const isExpressionError = position !== undefined && optionValue === undefined;
  return isExpressionError || code === 'missingFormula' || code === 'noFields';
}

function SelectionProblems(): React.ReactNode {
  const { template, issues, selection } = useBuilder(state => state);
  return issues
    .filter(issue => !isShownElsewhere(issue))
    .map(issue => describeIssue(template, issue))
    .filter(problem => areValuesEqual(problem.selection, selection ?? { kind: 'template' }))
    .map(({ text }, index) => <Banner key={index} isInline tone="danger" message={text} />);
}

export function InspectorFrame({
  icon,
  title,
  subtitle,
  back,
  actions,
  children,
}: React.PropsWithChildren<InspectorFrameProps>): React.JSX.Element {
  const { isPhone } = useLayout();
  const selectItem = useBuilder(state => state.selectItem);
  const paddingBottom = useBottomClearance();
  return (
    <>
      <View style={[styles.header, isPhone && styles.phoneHeader]}>
        {back && <IconButton icon="arrow-back" background="tint" {...back} />}
        {!back && !isPhone && <IconTile icon={icon} />}
        <View style={styles.titles}>
          <AppText variant="cardTitle" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        <View style={styles.actions}>
          {actions}
          {isPhone && (
            <IconButton
              icon="check"
              label="Done"
              background="tint"
              onPress={() => selectItem(null)}
            />
          )}
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <SelectionProblems />
        {children}
      </ScrollView>
    </>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: PADDING,
    paddingLeft: PADDING,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  phoneHeader: {
    paddingTop: spacing.sm,
    paddingRight: PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row' },
  content: { gap: spacing.md, paddingHorizontal: PADDING, paddingTop: spacing.md },
});
