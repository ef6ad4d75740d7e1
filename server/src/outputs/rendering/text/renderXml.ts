import { hasValue, type FieldType, type FieldValue } from '@triplicate/form-engine';
import xmlbuilder, { type XMLElement } from 'xmlbuilder';

import type { Invoice } from '../../invoices/types';
import { describeAuditEntries } from '../auditTrail';
import { resolveSections, type Answer } from '../resolveForm';
import type { OutputForm, OutputOrganisation, RenderRequest } from '../types';
import { exportFormDetails, exportOrganisation, exportValue } from './exportValue';

const XML_STRUCTURE_VERSION = 1;

/** Adds `<name>value</name>` for each property that is not null. */
function addProperties(parent: XMLElement, properties: object): XMLElement {
  for (const [name, value] of Object.entries(properties)) {
    if (value !== null) {
      parent.element(name).text(String(value));
    }
  }
  return parent;
}

/** Adds nothing for an empty value, and one element per item of a list. */
function addValue(
  parent: XMLElement,
  type: FieldType,
  { value, text }: { value: FieldValue | null; text: string },
  timeZone: string,
): void {
  const items = [exportValue(type, value, timeZone) ?? []].flat();
  for (const item of items) {
    if (typeof item === 'object') {
      addProperties(parent.element(type), item);
    } else {
      addProperties(parent, { value: item });
    }
  }
  if (type === 'option' && items.length > 0) {
    addProperties(parent, { text });
  }
}

function addAnswer(parent: XMLElement, answer: Answer, timeZone: string): void {
  const { id, type, label } = answer.field;
  const element = parent.element('field', { id, type, label });
  if (answer.table === null) {
    addValue(element, type, answer, timeZone);
    return;
  }
  for (const row of answer.table.rows) {
    const rowElement = element.element('row', { id: row.id });
    for (const cell of row.cells) {
      const { column } = cell;
      const attributes = { id: column.id, type: column.type, label: column.label };
      addValue(rowElement.element('cell', attributes), column.type, cell, timeZone);
    }
  }
}

function addInvoice(parent: XMLElement, { lines, ...properties }: Invoice): void {
  const element = addProperties(parent.element('invoice'), properties);
  lines.forEach(line => addProperties(element.element('line'), line));
}

function addForm(parent: XMLElement, form: OutputForm, organisation: OutputOrganisation): void {
  const { timeZone } = organisation;
  const element = parent.element('form', { id: form.id });
  element.element('template', { version: form.templateVersion }).text(form.templateName);
  addProperties(element, exportFormDetails(form, timeZone));
  for (const { section, answers } of resolveSections(form, organisation)) {
    const sectionElement = element.element('section', { id: section.id, title: section.title });
    answers
      .filter(answer => hasValue(answer.field))
      .forEach(answer => addAnswer(sectionElement, answer, timeZone));
  }
  if (form.invoice) {
    addInvoice(element, form.invoice);
  }
  if (form.auditEntries.length > 0) {
    const trailElement = element.element('auditTrail');
    for (const entry of describeAuditEntries(form, organisation)) {
      addProperties(trailElement.element('entry'), entry);
    }
  }
}

export function renderXml({ format, organisation, forms, merge }: RenderRequest): string {
  const options = { encoding: 'UTF-8', invalidCharReplacement: '' };
  const root = xmlbuilder.create('output', options).attribute('version', XML_STRUCTURE_VERSION);
  addProperties(root.element('organisation'), exportOrganisation(organisation));
  if (merge) {
    addProperties(root.element('merge'), merge);
  }
  if (format.extraData.length > 0) {
    const extraElement = root.element('extraData');
    format.extraData.forEach(item =>
      extraElement.element('item', { name: item.name }).text(item.value),
    );
  }
  forms.forEach(form => addForm(root, form, organisation));
  return root.end({ pretty: true });
}
