import { degrees, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

const LETTER: [number, number] = [612, 792];

/** pdf-lib grows a widget by its border, so these have none and their rectangles are exact. */
function at(x: number, y: number, width: number, height: number) {
  return { x, y, width, height, borderWidth: 0 };
}

function addSignatureWidget(document: PDFDocument, name: string, rect: number[]) {
  const widget = document.context.register(
    document.context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFString.of(name),
      Rect: rect,
    }),
  );
  document.getPage(0).node.addAnnot(widget);
}

/** A one-page work permit with each kind of widget, a script, a button and an earlier answer. */
export async function createFillablePdf() {
  const document = await PDFDocument.create();
  const page = document.addPage(LETTER);
  const form = document.getForm();
  const print = (text: string, x: number, y: number) => page.drawText(text, { x, y, size: 11 });
  page.drawText('HOT WORK PERMIT', { x: 50, y: 730, size: 20 });

  // Created before the fields above it, so that the file's order is not the reading order.
  print('Precautions', 50, 525);
  const precautions = form.createTextField('txt_7');
  precautions.acroField.dict.set(PDFName.of('TU'), PDFString.of('Precautions:'));
  precautions.enableMultiline();
  precautions.addToPage(page, at(50, 400, 512, 120));

  print('Site name', 50, 695);
  const site = form.createTextField('siteName');
  site.enableRequired();
  site.setText('Earlier answer');
  site.addToPage(page, at(50, 666, 300, 24));

  print('Area', 370, 695);
  const area = form.createDropdown('Area');
  area.addOptions([' ', 'Roof', 'Plant room']);
  area.addToPage(page, at(370, 666, 192, 24));

  print('Fire watch', 72, 624);
  form.createCheckBox('FIRE_WATCH').addToPage(page, { ...at(50, 620, 16, 16), borderWidth: 1 });

  const shift = form.createRadioGroup('Shift');
  for (const [index, name] of ['Day', 'Night'].entries()) {
    print(name, 72 + index * 100, 584);
    shift.addOptionToPage(name, page, { ...at(50 + index * 100, 580, 16, 16), borderWidth: 1 });
  }

  print('Supervisor', 50, 365);
  addSignatureWidget(document, 'Supervisor', [50, 300, 300, 360]);

  form.createButton('Reset').addToPage('Reset', page, at(480, 40, 80, 24));
  const script = { S: 'JavaScript', JS: PDFString.of('app.alert("imported")') };
  site.acroField.dict.set(PDFName.of('AA'), document.context.obj({ K: script }));
  page.node.set(PDFName.of('AA'), document.context.obj({ O: script }));
  document.addJavaScript('start', 'app.alert("imported")');
  return document.save();
}

/** A cropped, rotated page with a black square exactly under its only widget. */
export async function createRotatedPdf(angle: number) {
  const document = await PDFDocument.create();
  const page = document.addPage(LETTER);
  page.setCropBox(40, 60, 500, 700);
  page.drawRectangle({ x: 100, y: 600, width: 120, height: 40 });
  const field = document.getForm().createTextField('Name');
  field.addToPage(page, { ...at(100, 600, 120, 40), backgroundColor: undefined });
  page.setRotation(degrees(angle));
  return document.save();
}

/** Pages with `widgetCountPerPage` text widgets each. */
export async function createGridPdf(pageCount: number, widgetCountPerPage: number) {
  const document = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage(LETTER);
    page.drawText(`Sheet ${pageIndex + 1}`, { x: 50, y: 750, size: 14 });
    for (let index = 0; index < widgetCountPerPage; index++) {
      const [x, y] = [50 + (index % 4) * 130, 700 - Math.floor(index / 4) * 26];
      page.drawText(`Item ${index + 1}`, { x, y: y + 17, size: 7 });
      const field = document.getForm().createTextField(`Item_${pageIndex}_${index}`);
      field.addToPage(page, { ...at(x, y, 120, 15), borderWidth: 1 });
    }
  }
  return document.save();
}
