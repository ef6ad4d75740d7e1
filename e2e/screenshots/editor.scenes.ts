import { EditorDriver } from '../support/EditorDriver';
import { publishPaperTemplate } from '../support/editorFixtures';
import { STARTER_FORMS } from '../support/starterForms';
import { VIEWPORTS } from '../support/viewports';
import { expect, scene } from './scene';

scene('filling a service report', async ({ app, page, demo, capture }) => {
  const editor = new EditorDriver(app);
  await app.signIn(demo.users.field);
  await app.goOffline();
  await editor.createForm('Service report');
  await capture('empty');

  await editor.enterText('Customer', 'Jetty Road Hotel');
  await editor.enterText('Phone', '0113 496 0182');
  await editor.enterText('Email', 'reception@jettyroad');
  await editor.enterText('Work order', 'WO-2057');
  await editor.chooseButtonOption('Damage found?', 'Yes');
  await app.pressButton('Submit');
  await capture('problems');

  await editor.enterText('Email', 'reception@jettyroad.example');
  await editor.enterText(
    'Cause of damage',
    'The relief valve seized and the joint below it split.',
  );
  await app.pressButton('Take photo');
  await app.drawStroke(page.getByRole('img', { name: 'Photo to draw on' }), [
    [0.5, 0.6],
    [0.7, 0.58],
    [0.78, 0.75],
    [0.62, 0.9],
    [0.46, 0.78],
    [0.52, 0.58],
  ]);
  await app.pressButton('Add a text label');
  await editor.enterText('Label text', 'Leak here');
  await app.pressButton('Add label');
  await capture('annotate-photo');
  await app.pressButton('Save photo');
  await editor.getFieldButton('Location').click();
  await app.pressButton('Open photo 1 of 1');
  await capture('photo-viewer');
  await app.pressButton('Close');
  await capture('photo-and-location');

  const partLabel = 'Parts and labour';
  await editor.addRow(partLabel, 1, {
    Description: 'Pressure relief valve, 3 bar',
    Qty: '1',
    'Unit price': '38.5',
  });
  await editor.addRow(partLabel, 2, {
    Description: 'Labour, hours',
    Qty: '2.5',
    'Unit price': '62',
  });
  await capture('table');

  await editor.getFieldButton('Customer signature').click();
  await editor.enterText('Name of signer', 'Maya Lindqvist');
  await app.drawSignature(page.getByRole('img', { name: 'Signature pad' }));
  await capture('signature-pad');
  const { width, height } = page.viewportSize() ?? VIEWPORTS.phone;
  await page.setViewportSize({ width: height, height: width });
  await capture('signature-pad-rotated');
  await page.setViewportSize({ width, height });
  await app.pressButton('Save signature');
  await page.getByRole('img', { name: 'Customer signature, signed' }).scrollIntoViewIfNeeded();
  await capture('signed');

  await editor.getFieldButton('Total before tax').click();
  await capture('locked-field');
  await app.pressButton('Keep signature');
  await app.pressButton('Send to co-worker');
  await capture('send-to-co-worker');
  await app.pressButton('Close');
  await app.pressButton('Form history');
  await expect(page.getByRole('radio', { name: 'Everything' })).toBeVisible();
  await capture('history-offline');
  await app.pressButton('Back');

  await app.pressButton('Submit');
  await expect(page.getByText('Sends when you are back online')).toBeVisible();
  await capture('pending-sync-inbox');
  await editor.openForm('Jetty Road Hotel');
  await capture('pending-sync');
});

scene('forms from other people', async ({ app, page, demo, capture }) => {
  const editor = new EditorDriver(app);
  await app.signIn(demo.users.field);
  await app.goOffline();
  await editor.openForm('Alder Court Flats');
  await capture('returned');
  await app.pressButton('Form history');
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await capture('history');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await editor.openForm('Kirkstall Dental');
  await capture('handed-over');
  await app.pressButton('Back');

  await app.setSwitches({ isCameraDenied: true, location: 'denied' });
  await editor.openForm('Harbour View Hotel');
  await editor.getFieldButton('Location').click();
  await expect(page.getByText('Location unavailable')).toBeVisible();
  await capture('permissions-denied');
  await app.setSwitches({ isStorageFull: true });
  await editor.enterText('Phone', '0113 496 0000');
  await expect(page.getByRole('alert').getByText('Not saved.')).toBeVisible();
  await capture('not-saved');
});

scene('the other starter templates', async ({ app, demo, capture }) => {
  const editor = new EditorDriver(app);
  await app.signIn(demo.users.field);
  await app.goOffline();
  for (const { name, fillForm } of STARTER_FORMS.slice(1)) {
    await editor.createForm(name);
    await fillForm(app, editor);
    await capture(name.toLowerCase().replace(' ', '-'));
    await app.pressButton('Back');
  }
  await editor.createForm('Contract visit');
  await editor.pressControl(editor.getFieldButton('Customer'));
  await editor.pressControl(app.page.getByRole('radio', { name: /Harbour View Hotel/ }));
  await capture('lookup-filled');
});

scene('filling on the page', async ({ app, page, organisation, capture }) => {
  const editor = new EditorDriver(app);
  await publishPaperTemplate(organisation.users.admin.api);
  await app.signIn(organisation.users.field);
  await editor.createForm('Pressure test');
  await editor.pressControl(page.getByRole('radio', { name: 'List' }));
  await capture('paper-list');
  await editor.pressControl(page.getByRole('radio', { name: 'Page' }));
  await editor.enterText('Pressure', '2.5');
  await editor.pressControl(page.getByRole('radio', { name: 'Result: Pass' }));
  await editor.signField('Tester');
  await app.pressButton('Submit');
  await capture('paper-page');
  await app.pressButton('Zoom in');
  await app.pressButton('Zoom in');
  await capture('paper-zoomed');
});
