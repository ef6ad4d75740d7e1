import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api/apiTypes';
import {
  describeDueDate,
  describeLastSync,
  DISPATCH_APPEARANCES,
} from '../../utils/describeDispatch';
import { getFormHeading, getFormSubheading } from '../../utils/describeForm';
import {
  ActionMenu,
  AppText,
  Badge,
  Card,
  Checkbox,
  IconTile,
  Touchable,
  type MenuAction,
} from '../base';
import type { DispatchAction } from './DispatchDialogs';

type DispatchForm = Schemas['DispatchForm'];

interface DispatchCardProps {
  form: DispatchForm;
  isSelected: boolean;
  onToggle: (formId: string) => void;
  onOpen: (formId: string) => void;
  onAction: (action: DispatchAction, form: DispatchForm) => void;
}

function getMenuActions({ form, onOpen, onAction }: DispatchCardProps): (MenuAction | null)[] {
  const { earlierFormId, canRecall } = form;
  if (form.state === 'possibleDuplicate') {
    return [
      earlierFormId === null
        ? null
        : {
            label: 'Open the earlier form',
            icon: 'description',
            onPress: () => onOpen(earlierFormId),
          },
      {
        label: 'Release',
        description: 'It is a separate job',
        icon: 'send',
        onPress: () => onAction('release', form),
      },
      {
        label: 'Dismiss',
        description: 'It is the same job twice',
        icon: 'block',
        isDestructive: true,
        onPress: () => onAction('dismiss', form),
      },
    ];
  }
  return [
    { label: 'Reassign', icon: 'assignment-ind', onPress: () => onAction('reassign', form) },
    { label: 'Change due date', icon: 'event', onPress: () => onAction('setDueDate', form) },
    {
      label: 'Recall',
      description: canRecall ? undefined : 'Work on this job has begun',
      icon: 'undo',
      disabled: !canRecall,
      onPress: () => onAction('recall', form),
    },
  ];
}

function DispatchCardView(props: DispatchCardProps): React.JSX.Element {
  const { form, isSelected, onToggle, onOpen } = props;
  const { isPhone } = useLayout();
  const heading = getFormHeading(form);
  const { label, tone } = DISPATCH_APPEARANCES[form.state];
  const isDuplicate = form.state === 'possibleDuplicate';
  const isAwaitingSync = form.state === 'notStarted' && !form.isReceived;

  return (
    <Card isSelected={isSelected} style={styles.card}>
      {isDuplicate ? (
        <View style={styles.duplicateIcon}>
          <IconTile icon="content-copy" tone="warning" size={40} />
        </View>
      ) : (
        <Checkbox
          label={`Select ${heading}`}
          isLabelHidden
          value={isSelected}
          onChange={() => onToggle(form.id)}
        />
      )}
      <Touchable
        onPress={() => onOpen(form.id)}
        style={[styles.content, !isPhone && styles.tabletContent]}
      >
        <View style={!isPhone && styles.titleColumn}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {heading}
          </AppText>
          <AppText color="muted" numberOfLines={2}>
            {getFormSubheading(form)}
          </AppText>
        </View>
        <View style={isPhone ? styles.inline : styles.personColumn}>
          <AppText numberOfLines={1}>{form.assigneeName}</AppText>
          <AppText variant="caption" color={isAwaitingSync ? 'warning' : 'muted'}>
            {isAwaitingSync ? 'Not received yet' : describeLastSync(form.assigneeLastSyncAt)}
          </AppText>
        </View>
        <View style={[styles.inline, !isPhone && styles.stateColumn]}>
          {isPhone && <Badge label={label} tone={tone} />}
          <AppText
            variant={form.isOverdue ? 'bodyStrong' : 'body'}
            color={form.isOverdue ? 'danger' : 'muted'}
          >
            {isDuplicate ? 'On hold' : describeDueDate(form)}
          </AppText>
          {!isPhone && <Badge label={label} tone={tone} />}
        </View>
      </Touchable>
      <ActionMenu title={heading} actions={getMenuActions(props)} />
    </Card>
  );
}

export const DispatchCard = memo(DispatchCardView);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  duplicateIcon: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingLeft: spacing.xs },
  tabletContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titleColumn: { flex: 5, gap: 2 },
  personColumn: { flex: 3, gap: 2 },
  stateColumn: { flex: 5, justifyContent: 'space-between' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
