import {
  AcroChoiceFlags,
  AcroFieldFlags,
  AcroTextFlags,
  PDFAcroButton,
  PDFAcroChoice,
  PDFAcroSignature,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFAcroTerminal,
  type PDFObject,
  type PDFPage,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import { sanitizeText, type PageRect } from '@triplicate/form-engine';
import { groupBy } from '../groupBy';
import { hasScript, type PageAnnotation } from './annotations';
import { cleanTooltip, convertNameToLabel } from './labels';
import { getBoundingRect, toPageRect } from './pageGeometry';
import type { ImportedField, Omissions } from './schemas';

interface Widget {
  annotation: PDFWidgetAnnotation;
  field: PDFAcroTerminal;
  pageRect: PageRect;
}

type FieldOption = NonNullable<ImportedField['options']>[number];

function decodeText(object: PDFObject | undefined): string {
  const isText =
    object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName;
  return isText ? sanitizeText(object.decodeText()) : '';
}

function getLabel(field: PDFAcroTerminal): string {
  const tooltip = decodeText(field.dict.lookup(PDFName.of('TU')));
  return cleanTooltip(tooltip) || convertNameToLabel(field.getPartialName() ?? '') || 'Field';
}

/** Drops blank options, which are placeholders, and repeats of a value. */
function getDistinctOptions(options: FieldOption[]): FieldOption[] {
  const optionsByValue = groupBy(options, option => option.value);
  return [...optionsByValue].flatMap(([value, [option]]) => (value && option) || []);
}

function getChoiceOptions(field: PDFAcroChoice): FieldOption[] {
  return field.getOptions().map(({ value, display }) => ({
    value: decodeText(value).trim(),
    label: (decodeText(display) || decodeText(value)).trim(),
  }));
}

/** With export values, the "on" state of each button is an index into them. */
function getButtonOptions(field: PDFAcroButton, widgets: Widget[]): FieldOption[] {
  const exportValues = field.getExportValues() ?? [];
  return widgets.map(({ annotation, pageRect }, index) => {
    const stateName = decodeText(annotation.getOnValue()) || String(index + 1);
    const value = decodeText(exportValues[Number(stateName)]) || stateName;
    return { value, label: convertNameToLabel(value) || value, pageRect };
  });
}

function getTypeProperties(
  field: PDFAcroTerminal,
): Pick<ImportedField, 'type' | 'options' | 'multiple' | 'multiline'> {
  if (field instanceof PDFAcroSignature) {
    return { type: 'signature' };
  }
  if (field instanceof PDFAcroButton) {
    return { type: 'checkbox' };
  }
  if (field instanceof PDFAcroChoice) {
    const options = getDistinctOptions(getChoiceOptions(field));
    const multiple = field.hasFlag(AcroChoiceFlags.MultiSelect);
    return options.length > 0 ? { type: 'option', options, multiple } : { type: 'text' };
  }
  return { type: 'text', multiline: field.hasFlag(AcroTextFlags.Multiline) };
}

/** Buttons of one field with different states exclude each other, so they form one option list. */
function convertField(field: PDFAcroTerminal, widgets: Widget[]): ImportedField[] {
  const common = {
    key: field.ref.tag,
    label: getLabel(field),
    required: field.hasFlag(AcroFieldFlags.Required),
  };
  const options =
    field instanceof PDFAcroButton ? getDistinctOptions(getButtonOptions(field, widgets)) : [];
  if (options.length > 1) {
    const pageRect = getBoundingRect(widgets.map(widget => widget.pageRect));
    return [{ ...common, type: 'option', options, pageRect }];
  }
  return widgets.map(({ pageRect }) => ({ ...common, ...getTypeProperties(field), pageRect }));
}

export function readFields(page: PDFPage, annotations: PageAnnotation[]): ImportedField[] {
  const widgets = annotations.flatMap((entry): Widget[] => {
    const pageRect = toPageRect(page, entry.box);
    return entry.kind === 'input' && pageRect ? [{ ...entry, pageRect }] : [];
  });
  const widgetsByField = groupBy(widgets, widget => widget.field.dict);
  return [...widgetsByField.values()].flatMap(group =>
    group[0] ? convertField(group[0].field, group) : [],
  );
}

export function countOmissions(annotations: PageAnnotation[]): Omissions {
  const countKind = (kind: PageAnnotation['kind']): number =>
    annotations.filter(annotation => annotation.kind === kind).length;
  const inputFields = annotations.flatMap(entry => (entry.kind === 'input' ? [entry.field] : []));
  const countFields = (predicate: (field: PDFAcroTerminal) => boolean): number =>
    new Set(inputFields.filter(predicate).map(field => field.dict)).size;
  return {
    buttonCount: countKind('button'),
    hiddenFieldCount: countKind('hidden'),
    scriptedFieldCount: countFields(field => hasScript(field.dict)),
    answerCount: countFields(field => !['', 'Off'].includes(decodeText(field.V()).trim())),
  };
}
