import {
  type CompiledTemplate,
  type Field,
  isValueShapeValid,
  type SignatureValue,
} from '@triplicate/form-engine';
import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, type Tone } from '../../config/theme';
import { useValueFormatter } from '../../hooks/editor/useValueFormatter';
import type { AttachmentSource } from '../../services/editing/EditSession';
import type { HistoryEntry, HistoryEvent } from '../../services/workspace/Workspace';
import { joinDetails } from '../../utils/format';
import { AppText, Card, type IconName, IconTile } from '../base';
import { SignatureImage } from '../signature/SignatureImage';
import { type ChangeLine, describeChange } from './describeChange';
import { describeEvent, localizeCondition } from './describeEvent';
import { describeEventOrigin, describeOrigin } from './describeOrigin';

const KIND_NOTES: Record<HistoryEntry['kind'], string | null> = {
  edit: null,
  merge: 'Changed on two devices; the struck-out answer was replaced',
  server: 'Recorded by the server',
};

interface TimelineCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
}

function TimelineCard({
  icon,
  tone,
  title,
  children,
}: React.PropsWithChildren<TimelineCardProps>): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        {children}
      </View>
    </Card>
  );
}

export function StepRow({
  event,
  template,
}: {
  event: HistoryEvent;
  template: CompiledTemplate;
}): React.JSX.Element {
  const { detail, ...cardProps } = describeEvent(localizeCondition(event, template));
  return (
    <TimelineCard {...cardProps}>
      {detail !== undefined && <AppText>{detail}</AppText>}
      {Boolean(event.comment) && <AppText>“{event.comment}”</AppText>}
      <AppText variant="caption" color="muted">
        {joinDetails(event.userName, describeEventOrigin(event))}
      </AppText>
    </TimelineCard>
  );
}

interface ChangeRowProps {
  entry: HistoryEntry;
  field: Field;
  attachments: AttachmentSource;
}

export function ChangeRow({ entry, field, attachments }: ChangeRowProps): React.JSX.Element {
  const formatValue = useValueFormatter();
  const value = entry.newValue ?? entry.oldValue;
  const isSignature = field.type === 'signature' && isValueShapeValid(field, value);
  const note = KIND_NOTES[entry.kind];
  const icon = field.type === 'calculated' ? 'functions' : 'edit';
  return (
    <TimelineCard
      icon={entry.kind === 'merge' ? 'merge-type' : icon}
      tone={entry.kind === 'merge' ? 'warning' : 'neutral'}
      title={field.label}
    >
      {describeChange(field, entry, formatValue).map((line, index) => (
        <ChangeText key={index} line={line} />
      ))}
      {isSignature && (
        <View style={styles.signature}>
          <SignatureImage
            source={attachments}
            signatureId={(value as SignatureValue).id}
            label={field.label}
          />
        </View>
      )}
      {note !== null && <AppText color="muted">{note}</AppText>}
      <AppText variant="caption" color="muted">
        {joinDetails(entry.userName, describeOrigin(entry, entry.receivedAt))}
      </AppText>
    </TimelineCard>
  );
}

function ChangeText({ line }: { line: ChangeLine }): React.JSX.Element {
  if ('note' in line) {
    return <AppText>{line.note}</AppText>;
  }
  return (
    <AppText selectable>
      {line.label !== undefined && `${line.label}: `}
      <Text style={[styles.muted, line.oldText !== '' && styles.replaced]}>
        {line.oldText || 'Empty'}
      </Text>
      {' → '}
      <Text style={line.newText === '' && styles.muted}>{line.newText || 'Empty'}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: 2 },
  signature: { height: 48, marginVertical: spacing.xs },
  muted: { color: colors.muted },
  replaced: { textDecorationLine: 'line-through' },
});
