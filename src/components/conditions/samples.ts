import {
  formatFieldValue,
  type ExpressionInput,
  type ExpressionPreview,
  type FieldValue,
} from '@triplicate/form-engine';
import { getInputLabel } from './inputOptions';

const SAMPLE_NUMBERS = ['12', '5', '3', '20', '8'];
const SAMPLE_DATE = '2030-03-01';
const MAX_DESCRIBED_SAMPLE_COUNT = 4;

const WARNING_TEXTS = {
  divisionByZero: 'it divides by zero',
  overflow: 'the number is too large',
};

/** A value to try a formula with; `text` is empty for an empty field. */
export interface Sample {
  subject: ExpressionInput;
  text: string;
}

export function getDefaultSampleText({ type, input }: ExpressionInput, index: number): string {
  switch (type) {
    case 'number':
      return SAMPLE_NUMBERS[index % SAMPLE_NUMBERS.length] ?? '';
    case 'text':
    case 'list':
      return input.options?.[0]?.value ?? 'Sample';
    case 'date':
      return SAMPLE_DATE;
    case 'timestamp':
      return `${SAMPLE_DATE}T09:00:00Z`;
    default:
      return 'yes';
  }
}

/** Whether a sample can only be present or absent. */
export function isToggleSample({ type }: ExpressionInput): boolean {
  return !['number', 'text', 'list', 'date'].includes(type);
}

export function toSampleValue({ subject, text }: Sample): FieldValue | null {
  if (text === '') {
    return null;
  }
  if (subject.type === 'boolean' || subject.type === 'presence') {
    return true;
  }
  return subject.type === 'list' ? [text] : text;
}

function describeSample(sample: Sample): string {
  const { subject, text } = sample;
  const label = getInputLabel(subject);
  if (subject.type === 'boolean') {
    return `${label} ${text === '' ? 'not ticked' : 'ticked'}`;
  }
  const valueText = formatFieldValue(subject.input, toSampleValue(sample)) || 'filled in';
  const { summedTable } = subject;
  const ownLabel = getInputLabel({ ...subject, summedTable: null });
  const description = `${ownLabel} ${text === '' ? 'empty' : valueText}`;
  return summedTable ? `${description} in ${summedTable.label}` : description;
}

function describeResult(value: ExpressionPreview['value']): string {
  if (typeof value === 'boolean') {
    return value ? '“Yes”' : '“No”';
  }
  return value === null ? 'no result' : String(value);
}

/** Returns, for example, "Quantity 12 and Price 5.00 give 54.00". */
export function describePreview(samples: Sample[], { value, warning }: ExpressionPreview): string {
  const reason = warning ? `: ${WARNING_TEXTS[warning]}` : '';
  const result = `${describeResult(value)}${reason}`;
  const parts = samples.map(describeSample);
  const lastPart = parts.pop();
  if (lastPart === undefined) {
    return `This gives ${result}`;
  }
  if (samples.length > MAX_DESCRIBED_SAMPLE_COUNT) {
    return `The sample values give ${result}`;
  }
  return parts.length === 0
    ? `${lastPart} gives ${result}`
    : `${parts.join(', ')} and ${lastPart} give ${result}`;
}
