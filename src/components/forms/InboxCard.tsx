import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_APPEARANCES } from '../../config/labels';
import { useLayout } from '../../hooks/useLayout';
import type { FormSummary } from '../../services/forms/FormSummary';
import { getFormHeading, getFormStatusLine } from '../../utils/describeForm';
import { AppText, IconButton, ProgressBar } from '../base';
import { FormCard } from './FormCard';

interface InboxCardProps {
  form: FormSummary;
  isOffline: boolean;
  onOpen: (form: FormSummary) => void;
  onDelete: (form: FormSummary) => void;
}

export const InboxCard = memo(function InboxCardView({
  form,
  isOffline,
  onOpen,
  onDelete,
}: InboxCardProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const { text, needsAttention, showsProgress } = getFormStatusLine(form, isOffline);
  return (
    <FormCard
      form={form}
      appearance={STATUS_APPEARANCES[form.state]}
      timestamp={form.updatedAt}
      onPress={() => onOpen(form)}
      detail={
        <View style={[styles.detail, isPhone && styles.phoneDetail]}>
          <AppText
            variant={isPhone ? 'caption' : 'body'}
            color={needsAttention ? 'danger' : 'muted'}
            numberOfLines={3}
            style={styles.text}
          >
            {text}
          </AppText>
          {showsProgress && (
            <ProgressBar
              label="Required fields done"
              {...form.progress}
              style={isPhone ? styles.phoneProgress : styles.progress}
            />
          )}
        </View>
      }
      action={
        form.canDelete && (
          <IconButton
            icon="delete-outline"
            label={`Delete ${getFormHeading(form)}`}
            color="muted"
            onPress={() => onDelete(form)}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  detail: { gap: 6 },
  phoneDetail: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1 },
  progress: { width: 96 },
  phoneProgress: { width: 56 },
});
