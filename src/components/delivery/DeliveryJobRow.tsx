import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import {
  DELIVERY_FAILURE_TEXTS,
  describeProgress,
  getDeliveryAppearance,
  type DeliveryJob,
} from '../../utils/workflow/describeDelivery';
import { TARGET_KINDS } from '../../utils/workflow/targetKinds';
import { AppText, Badge, Banner, IconTile } from '../base';

interface DeliveryJobRowProps {
  job: DeliveryJob;
  title: string;
  subtitle: string;
  /** Buttons under the row. */
  actions?: React.ReactNode;
}

/** A delivery's status, attempts and readable error. */
export function DeliveryJobRow({
  job,
  title,
  subtitle,
  actions,
}: DeliveryJobRowProps): React.JSX.Element {
  const [isDetailShown, setIsDetailShown] = useState(false);
  const appearance = getDeliveryAppearance(job);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconTile
          icon={job.targetKind ? TARGET_KINDS[job.targetKind].icon : 'archive'}
          tone={appearance.tone}
          size={40}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <Badge {...appearance} />
          </View>
          <AppText color="label" numberOfLines={3}>
            {subtitle}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeProgress(job)}
          </AppText>
        </View>
      </View>
      {job.lastErrorCode && (
        <Banner
          tone={appearance.tone}
          isInline
          message={DELIVERY_FAILURE_TEXTS[job.lastErrorCode]}
          action={
            job.lastError
              ? {
                  label: isDetailShown ? 'Hide' : 'Details',
                  onPress: () => setIsDetailShown(!isDetailShown),
                }
              : undefined
          }
        />
      )}
      {isDetailShown && job.lastError !== null && (
        <AppText variant="caption" color="muted" selectable>
          For your IT support: {job.lastError}
        </AppText>
      )}
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
