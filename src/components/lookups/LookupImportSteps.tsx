import type { ColumnSettings } from '../../hooks/office/useColumnSettings';
import type { Schemas } from '../../services/api/apiTypes';
import { describeRowProblem } from '../../utils/describeImport';
import { formatCount } from '../../utils/format';
import { Banner, SelectField, type Option } from '../base';
import { ColumnRow } from '../spreadsheets/ColumnRow';
import { rowFieldStyle } from '../spreadsheets/FieldRow';
import { RowMessages } from '../spreadsheets/RowMessages';
import { StepCard } from '../spreadsheets/StepCard';
import { LookupTable } from './LookupTable';

type Preview = Schemas['LookupImportPreview'];

const TYPE_OPTIONS: Option<Schemas['LookupColumnType'] | null>[] = [
  { value: 'text', label: 'Text', description: 'Kept exactly as written' },
  { value: 'number', label: 'Number', description: 'Can fill prices and quantities' },
  { value: 'date', label: 'Date' },
  { value: null, label: 'Leave out' },
];

/** Returns what the user has to do before the list can be saved, or null. */
export function getLookupImportBlocker(preview: Preview): string | null {
  if (preview.layout.rowCount === 0) {
    return 'The file has no rows below its column names.';
  }
  if (!preview.columns.some(column => column.isIncluded)) {
    return 'Keep at least one column.';
  }
  if (preview.columns.some(column => column.isUndecided)) {
    return 'Answer the question in step 2.';
  }
  return preview.problemCount > 0 || preview.missingColumns.length > 0
    ? 'Solve the problems in step 3.'
    : null;
}

interface LookupImportStepsProps {
  preview: Preview;
  settings: ColumnSettings<Schemas['LookupColumnSetting']>;
}

export function LookupImportSteps({
  preview,
  settings,
}: LookupImportStepsProps): React.JSX.Element {
  const includedColumns = preview.columns.filter(column => column.isIncluded);
  return (
    <>
      <StepCard
        stepNumber={2}
        title="Check the columns"
        description="Every device downloads the columns that you keep."
      >
        {preview.columns.map((column, index) => (
          <ColumnRow
            key={column.header}
            column={column}
            format={settings.getSetting(index)?.format}
            onFormatChange={format => settings.updateSetting(index, { format })}
          >
            <SelectField
              label={`Type of ${column.header}`}
              isLabelHidden
              options={TYPE_OPTIONS}
              value={column.isIncluded ? column.type : null}
              onChange={type =>
                settings.updateSetting(index, {
                  isIncluded: type !== null,
                  type: type ?? undefined,
                })
              }
              style={rowFieldStyle}
            />
          </ColumnRow>
        ))}
      </StepCard>
      <StepCard stepNumber={3} title="Preview" description="The first rows, as they will be saved.">
        {preview.missingColumns.map(({ templateName, columnNames }, index) => (
          <Banner
            key={index}
            isInline
            tone="danger"
            icon="error"
            title={`Missing: ${columnNames.join(', ')}.`}
            message={`${templateName} needs this. Keep the column names of the current list.`}
          />
        ))}
        {preview.problemCount > 0 && (
          <RowMessages
            tone="danger"
            title={`${formatCount(preview.problemCount, 'value')} cannot be read. Correct the file, or make the column Text.`}
            messages={preview.problems.map(problem => ({
              rowNumber: problem.rowNumber,
              text: describeRowProblem(problem),
            }))}
          />
        )}
        <LookupTable
          // An undecided column is shown as written, since it has no reading yet.
          columns={includedColumns.map(({ header, type, isUndecided }) => ({
            name: header,
            type: isUndecided ? 'text' : type,
          }))}
          rows={preview.sampleRows}
        />
      </StepCard>
    </>
  );
}
