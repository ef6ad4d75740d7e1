import { useState } from 'react';
import {
  Button,
  ConfirmDialog,
  QueryView,
  Screen,
  ScreenScroll,
  SelectField,
  showToast,
} from '../../components/base';
import { ColumnMatchStep, JobReviewStep } from '../../components/dispatch/BulkDispatchSteps';
import { NO_TEMPLATES_TEXT } from '../../components/dispatch/NewJobPicker';
import { FooterNote } from '../../components/spreadsheets/FooterNote';
import { SpreadsheetChooser } from '../../components/spreadsheets/SpreadsheetChooser';
import { StepCard } from '../../components/spreadsheets/StepCard';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useBulkDispatch } from '../../hooks/office/useBulkDispatch';
import { useAccount } from '../../hooks/useWorkspaceState';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { describeImportError, getImportErrorTexts } from '../../utils/describeImport';
import { formatCount } from '../../utils/format';

function describeOmissions({ layout, jobCount }: Schemas['BulkDispatchPreview']): string {
  const omittedCount = layout.rowCount - jobCount;
  if (jobCount === 0) {
    return 'There are no new jobs to send.';
  }
  return omittedCount === 0
    ? 'Every row is ready.'
    : `${formatCount(omittedCount, 'row is', 'rows are')} left out.`;
}

export function BulkDispatchScreen({ navigation }: ScreenProps<'BulkDispatch'>): React.JSX.Element {
  const { templates } = useAccount();
  const dispatch = useBulkDispatch(templates.length === 1 ? templates[0].id : null);
  const { options, upload, preview, confirmation } = dispatch;
  const [isConfirming, setIsConfirming] = useState(false);
  const jobCount = preview.data?.jobCount ?? 0;
  const isUndecided = preview.data?.columns.some(column => column.isUndecided);

  function sendJobs(): void {
    confirmation.mutate(jobCount, {
      onSuccess(result) {
        showToast(
          'success',
          `${formatCount(result.jobCount, 'job')} sent`,
          'Each person gets theirs at their next sync.',
        );
        navigation.popTo('Dispatch');
      },
    });
  }

  function closeConfirmation(): void {
    setIsConfirming(false);
    confirmation.reset();
  }

  return (
    <Screen
      title="Bulk dispatch"
      subtitle="One job for each row of a spreadsheet"
      onBack={navigation.goBack}
      banner={<OfflineBanner message="Bulk dispatch needs a connection." />}
      footer={
        preview.data && (
          <>
            <FooterNote
              text={
                isUndecided ? 'Answer the question in step 2.' : describeOmissions(preview.data)
              }
            />
            <Button
              label={
                isUndecided || jobCount === 0 ? 'Send jobs' : `Send ${formatCount(jobCount, 'job')}`
              }
              icon="send"
              disabled={isUndecided || jobCount === 0 || preview.isFetching || upload.isUploading}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )
      }
    >
      <ScreenScroll isNarrow>
        <StepCard
          stepNumber={1}
          title="Choose a form and a spreadsheet"
          description="Name the columns after the form’s fields, and add “Assign to” and “Due date”. You can also match them yourself."
        >
          <SelectField
            label="Form"
            placeholder="Choose a form"
            options={templates.map(({ id, name }) => ({ value: id, label: name }))}
            emptyMessage={NO_TEMPLATES_TEXT}
            value={options.templateId}
            onChange={templateId => dispatch.updateOptions({ templateId })}
            error={
              upload.selection && !options.templateId
                ? 'Choose the form that these jobs use.'
                : null
            }
          />
          <SpreadsheetChooser upload={upload} layout={preview.data?.layout} />
        </StepCard>
        {dispatch.hasRequest && (
          <QueryView query={preview} errorTexts={getImportErrorTexts(preview.error)} isInline>
            {data => (
              <>
                <ColumnMatchStep preview={data} dispatch={dispatch} />
                <JobReviewStep preview={data} dispatch={dispatch} />
              </>
            )}
          </QueryView>
        )}
      </ScreenScroll>
      {isConfirming && preview.data && (
        <ConfirmDialog
          title={`Send ${formatCount(jobCount, 'job')}?`}
          message={`${describeOmissions(preview.data)} You can recall a job until someone starts it.`}
          confirmLabel="Send"
          isConfirmDisabled={jobCount === 0}
          isLoading={confirmation.isPending}
          error={confirmation.error && describeImportError(confirmation.error)}
          onConfirm={sendJobs}
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
}
