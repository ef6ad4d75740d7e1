import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import type { BulkDispatch } from '../../hooks/office/useBulkDispatch';
import type { Schemas } from '../../services/api/apiTypes';
import { describeRowProblem } from '../../utils/describeImport';
import { formatCount, formatDate } from '../../utils/format';
import { AppText, Banner, DateField, SelectField, SwitchRow, type Option } from '../base';
import { ColumnRow } from '../spreadsheets/ColumnRow';
import { DataTable } from '../spreadsheets/DataTable';
import { FieldRow, rowFieldStyle } from '../spreadsheets/FieldRow';
import { RowMessages } from '../spreadsheets/RowMessages';
import { StepCard } from '../spreadsheets/StepCard';
import { PersonField } from './PersonField';

interface StepProps {
  preview: Schemas['BulkDispatchPreview'];
  dispatch: BulkDispatch;
}

const REPEAT_TEXTS: Record<Schemas['BulkDispatchRepeat']['reason'], string> = {
  sameAsEarlierRow: 'The same as an earlier row.',
  alreadyDispatched: 'Already sent from a spreadsheet.',
  workOrderExists: 'A form with this work order exists.',
};

export function ColumnMatchStep({
  preview,
  dispatch: { columns, options, updateOptions },
}: StepProps): React.JSX.Element {
  const targetOptions: Option<string | null>[] = [
    { value: null, label: 'Leave out' },
    ...preview.targets.map(({ key, label, sectionTitle }) => ({
      value: key,
      label,
      description: sectionTitle ?? 'About the job',
    })),
  ];

  function getTargetKey(columnIndex: number): string | null {
    const selectedKey = columns.getSetting(columnIndex)?.targetKey;
    return selectedKey === undefined ? preview.columns[columnIndex].targetKey : selectedKey;
  }

  /** A target takes one column, so the column that had it is left out. */
  function selectTarget(columnIndex: number, targetKey: string | null): void {
    const previousIndex = preview.columns.findIndex(
      (_column, index) => getTargetKey(index) === targetKey,
    );
    if (targetKey !== null && previousIndex !== -1) {
      columns.updateSetting(previousIndex, { targetKey: null });
    }
    columns.updateSetting(columnIndex, { targetKey });
  }

  return (
    <StepCard
      stepNumber={2}
      title="Match the columns"
      description="Choose what each column of the file fills in."
    >
      {preview.columns.map((column, index) => (
        <ColumnRow
          key={column.header}
          column={column}
          format={columns.getSetting(index)?.format}
          onFormatChange={format => columns.updateSetting(index, { format })}
        >
          <SelectField
            label={`${column.header} fills`}
            isLabelHidden
            options={targetOptions}
            value={getTargetKey(index)}
            onChange={targetKey => selectTarget(index, targetKey)}
            style={rowFieldStyle}
          />
        </ColumnRow>
      ))}
      <AppText variant="bodyStrong" style={styles.defaultsHeading}>
        For rows that do not say
      </AppText>
      <FieldRow>
        <PersonField
          label="Default person"
          noneLabel="Nobody"
          value={options.defaultAssigneeId}
          onChange={defaultAssigneeId => updateOptions({ defaultAssigneeId })}
          style={rowFieldStyle}
        />
        <DateField
          label="Default due date"
          placeholder="No due date"
          isClearable
          value={options.defaultDueDate}
          onChange={defaultDueDate => updateOptions({ defaultDueDate })}
          style={rowFieldStyle}
        />
      </FieldRow>
    </StepCard>
  );
}

function SampleJobs({ jobs }: { jobs: StepProps['preview']['sampleJobs'] }): React.JSX.Element {
  const labels = ['Row', 'Assigned to', 'Due', ...jobs[0].values.map(value => value.label)];
  return (
    <DataTable
      label="Jobs to send"
      columns={labels.map(label => ({ label }))}
      rows={jobs.map(job => [
        String(job.rowNumber),
        job.assigneeName,
        job.dueDate ? formatDate(job.dueDate) : '',
        ...job.values.map(value => value.text),
      ])}
    />
  );
}

export function JobReviewStep({ preview, dispatch }: StepProps): React.JSX.Element {
  const { jobCount, sampleJobs, problemRowCount, repeatCount } = preview;
  const leftOutHeaders = preview.columns
    .filter(column => column.targetKey === null)
    .map(column => column.header);
  return (
    <StepCard
      stepNumber={3}
      title="Check the jobs"
      description="Nothing is sent until you confirm."
    >
      {preview.columns.some(column => column.isUndecided) ? (
        <Banner
          isInline
          tone="warning"
          icon="help"
          message="The jobs appear once you have answered the question in step 2."
        />
      ) : (
        <>
          {problemRowCount > 0 && (
            <RowMessages
              tone="danger"
              title={`${formatCount(problemRowCount, 'row')} cannot be sent`}
              messages={preview.problems.map(problem => ({
                rowNumber: problem.rowNumber,
                text: describeRowProblem(problem),
              }))}
            >
              <AppText color="muted">
                You can send the other rows now. When you choose the corrected file, rows that were
                sent are recognised.
              </AppText>
            </RowMessages>
          )}
          {repeatCount > 0 && (
            <RowMessages
              tone="warning"
              title={`${formatCount(repeatCount, 'row looks like a repeat', 'rows look like repeats')}`}
              messages={preview.repeats.map(({ rowNumber, title, reason }) => ({
                rowNumber,
                text: [title, REPEAT_TEXTS[reason]].filter(Boolean).join(': '),
              }))}
            >
              <SwitchRow
                label="Send the repeats as new jobs"
                value={dispatch.includesRepeats}
                onChange={dispatch.setIncludesRepeats}
              />
            </RowMessages>
          )}
          {jobCount > 0 && <SampleJobs jobs={sampleJobs} />}
          {jobCount > sampleJobs.length && (
            <AppText color="muted">{`The first ${sampleJobs.length} of ${formatCount(jobCount, 'job')}.`}</AppText>
          )}
          {leftOutHeaders.length > 0 && (
            <AppText color="muted">{`Columns left out: ${leftOutHeaders.join(', ')}.`}</AppText>
          )}
        </>
      )}
    </StepCard>
  );
}

const styles = StyleSheet.create({
  defaultsHeading: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
