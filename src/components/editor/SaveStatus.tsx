import { StyleSheet, View } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useSyncStatus } from '../../hooks/useWorkspaceState';
import type { FormSummary } from '../../services/forms/FormSummary';
import { joinDetails } from '../../utils/format';
import { AppText, Icon } from '../base';

function describeProgress({ completedCount, totalCount }: FormSummary['progress']): string | null {
  if (totalCount === 0) {
    return null;
  }
  return `${completedCount} of ${totalCount} done`;
}

/** The editor's subtitle: where the answers are stored, with the progress on a phone. */
export function SaveStatus({ summary }: { summary: FormSummary }): React.JSX.Element {
  const { isPhone } = useLayout();
  const hasSaveFailed = useSyncStatus(status => status.hasSaveFailed);
  const isOffline = useSyncStatus(status => status.isOffline);
  const location = summary.isUnsynced ? 'on this device' : 'to your account';
  const onlineText = isPhone ? 'Saved' : `Saved ${location}`;
  const savedText = isOffline ? 'Saved offline' : onlineText;
  const savedIcon = isOffline ? 'cloud-off' : 'check-circle';
  const savedColor = isOffline ? colors.warning : colors.success;
  return (
    <View style={styles.row}>
      <Icon
        name={hasSaveFailed ? 'error' : savedIcon}
        size={15}
        color={hasSaveFailed ? colors.danger : savedColor}
      />
      <AppText
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {joinDetails(
          hasSaveFailed ? 'Not saved' : savedText,
          isPhone ? describeProgress(summary.progress) : summary.title && summary.templateName,
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
