import { StyleSheet, View } from 'react-native';
import type { StatusAppearance } from '../../config/labels';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { FormSummary } from '../../services/forms/FormSummary';
import { getFormHeading, getFormSubheading } from '../../utils/describeForm';
import { formatListTime } from '../../utils/format';
import { AppText, Badge, IconTile, ListCard } from '../base';

interface FormCardProps {
  form: Pick<FormSummary, 'title' | 'templateName' | 'workOrder'>;
  appearance: StatusAppearance;
  timestamp: string;
  detail: React.ReactNode;
  action?: React.ReactNode;
  onPress: () => void;
}

/** A form as a row of the Inbox or the archive. */
export function FormCard({
  form,
  appearance: { label, tone, icon },
  timestamp,
  ...cardProps
}: FormCardProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const badge = <Badge label={label} tone={tone} />;
  return (
    <ListCard
      title={getFormHeading(form)}
      subtitle={getFormSubheading(form)}
      leading={!isPhone && <IconTile icon={icon} tone={tone} />}
      trailing={
        isPhone ? (
          badge
        ) : (
          <View style={styles.status}>
            {badge}
            <AppText variant="caption" color="muted" style={styles.time}>
              {formatListTime(timestamp)}
            </AppText>
          </View>
        )
      }
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    minWidth: 196,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  time: { minWidth: 72, textAlign: 'right' },
});
