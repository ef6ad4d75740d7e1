import type { PageBackground } from '@triplicate/form-engine';

import { PageFlow } from '../../../pdf/PageFlow';
import { resolveForm } from '../resolveForm';
import type { RenderRequest } from '../types';
import { drawFormPages } from './formPages';
import { drawInvoicePages } from './invoicePages';
import { addPageBackgrounds } from './pageBackgrounds';
import { reducePhotos } from './reducePhotos';
import { drawSummaryPage } from './summaryPage';

/** Renders the forms of `request`, or their invoices, as one PDF. */
export async function renderPdf(request: RenderRequest): Promise<Uint8Array> {
  const { format, organisation, forms, merge, baseName } = request;
  const { pageSize, footerText } = format.settings;
  const flow = new PageFlow({ title: baseName, author: organisation.name, pageSize });
  const context = { ...request, flow, attachments: await reducePhotos(request.attachments) };
  const backgrounds = new Map<number, PageBackground>();
  const getFooterText = (...parts: (string | null)[]): string =>
    footerText || [organisation.name, ...parts].filter(Boolean).join(' · ');

  if (merge) {
    flow.footerText = getFooterText(merge.workOrder, `Revision ${merge.revision}`);
    drawSummaryPage(context, merge);
  }
  for (const form of forms) {
    if (format.kind === 'invoice' && form.invoice) {
      flow.footerText = getFooterText(form.invoice.number);
      drawInvoicePages(context, form, form.invoice);
    } else {
      flow.footerText = getFooterText(form.templateName, form.title);
      drawFormPages(context, resolveForm(form, organisation), backgrounds);
    }
  }
  const pdfBytes = await flow.finish();
  return backgrounds.size > 0
    ? addPageBackgrounds(pdfBytes, backgrounds, request.documents)
    : pdfBytes;
}
