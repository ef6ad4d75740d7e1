import { useState } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  PillGroup,
  QueryView,
  Screen,
  ScreenScroll,
  type Option,
} from '../components/base';
import { FormDeliveries } from '../components/delivery/FormDeliveries';
import { FormAnswers } from '../components/form/FormAnswers';
import { FormHistoryView } from '../components/history/FormHistoryView';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { STATUS_APPEARANCES } from '../config/labels';
import { useDraftStarter } from '../hooks/useDraftStarter';
import { useFormView } from '../hooks/useFormView';
import { useLayout } from '../hooks/useLayout';
import { useWorkspace } from '../hooks/useWorkspace';
import type { ScreenProps } from '../navigation/types';
import { getFormHeading, getFormSubheading } from '../utils/describeForm';
import { formatRelativeDateTime, joinDetails } from '../utils/format';
import { FormOutputsCard } from './outputs/FormOutputsCard';
import { styles } from './SubmittedFormScreen.styles';

type Tab = 'answers' | 'documents' | 'history';

const TABS: Option<Tab>[] = [
  { value: 'answers', label: 'Answers' },
  { value: 'documents', label: 'Documents' },
  { value: 'history', label: 'History' },
];

const ERROR_TEXTS = { offline: 'This form is not stored on this device. Connect to open it.' };

export function SubmittedFormScreen({
  route,
  navigation,
}: ScreenProps<'SubmittedForm'>): React.JSX.Element {
  const { formId } = route.params;
  const workspace = useWorkspace();
  const { isPhone, gutter, topGutter } = useLayout();
  const formView = useFormView(formId);
  const summary = formView.data?.summary;
  const [tab, setTab] = useState<Tab>('answers');
  const { startDraft, isStarting } = useDraftStarter({
    createDraft: workspace.createFollowUp,
    openDraft: draftId => navigation.navigate('FormEditor', { formId: draftId }),
    errorTitle: 'No follow-up was created',
  });
  const followUpButton = summary && (
    <Button
      label="Create follow-up"
      icon="post-add"
      isLoading={isStarting}
      onPress={() => startDraft(formId)}
    />
  );

  return (
    <Screen
      title={summary ? getFormHeading(summary) : 'Submitted form'}
      subtitle={
        summary &&
        joinDetails(
          getFormSubheading(summary),
          summary.submittedAt && `Submitted ${formatRelativeDateTime(summary.submittedAt)}`,
        )
      }
      titleAccessory={summary && <Badge {...STATUS_APPEARANCES[summary.status]} />}
      onBack={navigation.goBack}
      actions={!isPhone && followUpButton}
      footer={isPhone && followUpButton}
      isFooterStretched
      banner={<OfflineBanner message="Documents need a connection." />}
    >
      <QueryView query={formView} skeleton="sheet" errorTexts={ERROR_TEXTS}>
        {() => (
          <View style={styles.content}>
            <View style={[styles.toolbar, { paddingHorizontal: gutter, paddingTop: topGutter }]}>
              <PillGroup label="View" options={TABS} value={tab} onChange={setTab} />
            </View>
            {tab === 'answers' && <FormAnswers formId={formId} />}
            {tab === 'documents' && (
              <ScreenScroll>
                <FormOutputsCard formId={formId} />
                <FormDeliveries formId={formId} />
              </ScreenScroll>
            )}
            {tab === 'history' && <FormHistoryView formId={formId} />}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
