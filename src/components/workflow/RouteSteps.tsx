import type { CompiledTemplate } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { RouteChoices } from '../../hooks/workflow/useRouteChoices';
import type { Route } from '../../utils/workflow/routeDraft';
import { AppText, Avatar, Icon, type Option } from '../base';
import { ConditionSummary } from '../conditions';
import { OptionListStep, RouteStep, StepLine } from './RouteStep';

export type RoutePart = 'name' | 'condition' | 'approver' | 'formats' | 'targets';

export const NO_APPROVER_TEXT = 'No approval needed';

interface RouteStepsProps {
  route: Route;
  template: CompiledTemplate;
  choices: RouteChoices;
  onEdit: (part: RoutePart) => void;
}

function selectOptions(options: Option[], ids: string[]): Option[] {
  return ids.flatMap(id => options.filter(option => option.value === id));
}

export function RouteSteps({
  route,
  template,
  choices,
  onEdit,
}: RouteStepsProps): React.JSX.Element {
  const isInRow = !useLayout().isPhone;
  const approverName =
    route.approverId &&
    (choices.approvers.find(({ value }) => value === route.approverId)?.label ??
      'A former manager');
  const arrow = (
    <View style={styles.arrow}>
      <Icon
        name={isInRow ? 'arrow-forward' : 'arrow-downward'}
        size={isInRow ? 22 : 16}
        color={colors.muted}
      />
    </View>
  );
  return (
    <View style={isInRow ? styles.row : styles.column}>
      <RouteStep title="When" isInRow={isInRow} onPress={() => onEdit('condition')}>
        <ConditionSummary template={template} condition={route.condition} />
      </RouteStep>
      {arrow}
      <RouteStep title="Approver" isInRow={isInRow} onPress={() => onEdit('approver')}>
        {approverName ? (
          <StepLine label={approverName} leading={<Avatar name={approverName} size={32} />} />
        ) : (
          <AppText color="muted">{NO_APPROVER_TEXT}</AppText>
        )}
      </RouteStep>
      {arrow}
      <OptionListStep
        title="Create"
        options={selectOptions(choices.formats, route.outputFormatIds)}
        emptyText="No document"
        isInRow={isInRow}
        onPress={() => onEdit('formats')}
      />
      {arrow}
      <OptionListStep
        title="Send to"
        options={selectOptions(choices.targets, route.targetIds)}
        emptyText="Archive only"
        isInRow={isInRow}
        onPress={() => onEdit('targets')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { gap: 2 },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
