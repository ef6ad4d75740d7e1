import type { PageBackground, PhotoValue } from '@triplicate/form-engine';

import { drawLetterhead } from '../../../pdf/letterhead';
import { formatTimestamp } from '../formatting';
import type { Answer, ResolvedForm } from '../resolveForm';
import { drawAuditTrail, drawLargePhotos } from './appendices';
import type { PdfContext } from './context';
import { drawDetailBoxes } from './detailBoxes';
import { drawGridSection, isAnswerEmpty } from './gridSection';
import { drawPaperSection } from './paperSection';

function describeWorkflow({ organisation }: PdfContext, form: ResolvedForm): string {
  const describeStep = (verb: string, userName: string | null, at: string | null): string[] =>
    userName && at ? [`${verb} by ${userName}, ${formatTimestamp(at, organisation)}`] : [];
  return [
    ...describeStep('Submitted', form.submittedBy, form.submittedAt),
    ...describeStep('Approved', form.approvedBy, form.approvedAt),
  ].join('  ·  ');
}

/** Draws an answer that did not fit its box on a paper page. */
function drawNote(context: PdfContext, answer: Answer, noteNumber: number): void {
  const title = `Note ${noteNumber}: ${answer.field.label}`;
  if (answer.field.type === 'photo') {
    drawLargePhotos(context, title, answer.value as PhotoValue[]);
    return;
  }
  const field = { ...answer.field, label: '', layout: { x: 0, y: 0, w: 12, h: 1 } };
  const section = { id: field.id, title: '', fields: [field] };
  drawGridSection(context, { section, answers: [{ ...answer, field }] }, title);
}

/** Draws one form from a new page, and records which pages need an original page beneath them. */
export function drawFormPages(
  context: PdfContext,
  form: ResolvedForm,
  backgrounds: Map<number, PageBackground>,
): void {
  const { flow, format, organisation } = context;
  const reference = form.workOrder ? { label: 'Work order', text: form.workOrder } : null;
  const notes: Answer[] = [];
  let isOnGridPage = false;

  function ensureGridPage(): void {
    if (!isOnGridPage) {
      flow.addPage();
      const note = describeWorkflow(context, form);
      drawLetterhead(flow, { organisation, title: form.templateName, note, reference });
      isOnGridPage = true;
    }
  }

  const printedSections = form.sections.filter(
    ({ section, answers }) =>
      section.page ||
      answers.some(answer => !(format.settings.hideEmptyFields && isAnswerEmpty(answer))),
  );
  printedSections.forEach(({ section, answers }, index) => {
    if (section.page) {
      backgrounds.set(flow.pageCount, section.page);
      drawPaperSection(context, section.page, answers, notes);
      isOnGridPage = false;
    } else {
      ensureGridPage();
      drawGridSection(context, { section, answers }, `${index + 1}  ${section.title}`);
    }
  });
  if (notes.length > 0 || format.extraData.length > 0 || printedSections.length === 0) {
    ensureGridPage();
  }
  notes.forEach((answer, index) => drawNote(context, answer, index + 1));
  drawDetailBoxes(flow, 'Additional information', format.extraData);

  const photoAnswers = form.sections
    .flatMap(({ section, answers }) => (section.page ? [] : answers))
    .filter(({ field, value }) => field.type === 'photo' && value !== null);
  if (format.settings.includeLargePhotos && photoAnswers.length > 0) {
    flow.addPage();
    for (const { field, value } of photoAnswers) {
      drawLargePhotos(context, field.label, value as PhotoValue[]);
    }
  }
  if (form.auditEntries.length > 0) {
    flow.addPage();
    drawAuditTrail(context, form);
  }
}
