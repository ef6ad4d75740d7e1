import type { Page } from '@playwright/test';
import { submitServiceReport } from '../../dev/demo/serviceReports';
import { ROUTINE_VISIT } from '../support/routineVisit';
import { submitWithheldForm } from '../support/withheldInvoice';
import { expect, scene } from './scene';

async function showTab(page: Page, name: 'Settings' | 'Preview'): Promise<void> {
  const tab = page.getByRole('radio', { name, exact: true });
  if (await tab.isVisible()) {
    await tab.click();
  }
}

scene('output formats', async ({ app, page, demo, capture }) => {
  const firstPage = page.getByRole('img', { name: /^Page 1 of/ });
  await app.signIn(demo.users.admin, 'output-formats');
  await expect(page.getByText('Service invoice')).toBeVisible();
  await capture('list');

  await app.pressButton('More actions for Form PDF');
  await app.pressButton('Delete');
  await expect(page.getByText('Form PDF is in use')).toBeVisible();
  await capture('in-use');
  await app.pressButton('OK');

  await app.pressButton(/^Service invoice/);
  await expect(page.getByText('Charge 1')).toBeVisible();
  await showTab(page, 'Preview');
  await expect(firstPage).toBeVisible();
  await capture('invoice-preview');
  await showTab(page, 'Settings');
  await app.pressButton('Add single line');
  await app.pressButton('Save');
  await page.getByText('Enter a price').first().scrollIntoViewIfNeeded();
  await capture('invoice-errors');
  await page.getByRole('textbox', { name: 'How to pay' }).scrollIntoViewIfNeeded();
  await capture('invoice-payment');
  await app.pressButton('Back');
  await app.pressButton('Discard');

  await app.pressButton('New format');
  await expect(page.getByText('What should a form become?')).toBeVisible();
  await capture('kinds');
  await app.pressButton(/^PDF/);
  await showTab(page, 'Preview');
  await app.pressButton(/^Preview template/);
  await page.getByRole('radio', { name: 'Service report' }).click();
  await app.pressButton(/^Preview with/);
  await page.getByRole('radio', { name: /Meanwood/ }).click();
  await page.waitForResponse(response => /"formId":"/.test(response.request().postData() ?? ''));
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await capture('pdf-preview');
  await app.pressButton(/^Enlarge page 1/);
  await capture('enlarged-page');
  await app.pressButton('Close');
  await showTab(page, 'Settings');
  await app.pressButton('Add detail');
  await capture('extra-data');

  await app.open('output-formats/edit');
  await app.pressButton(/^Custom file/);
  await capture('custom');
  await showTab(page, 'Preview');
  await expect(page.getByText(/Alex Example/)).toBeVisible();
  await capture('custom-preview');
  await showTab(page, 'Settings');
  await page.getByRole('textbox', { name: 'Layout' }).fill('Job\n{{ form.title | shout }}');
  await showTab(page, 'Preview');
  await expect(page.getByText(/mistake on line 2/)).toBeVisible();
  await capture('custom-mistake');
});

scene('no output formats', async ({ app, page, organisation, capture }) => {
  await app.signIn(organisation.users.admin, 'output-formats');
  await expect(page.getByText('No output formats yet')).toBeVisible();
  await capture('list-empty');
  await app.goOffline();
  await app.pressButton('New format');
  await app.pressButton(/^PDF/);
  await expect(page.getByText('You are offline')).toBeVisible();
  await capture('editor-offline');
});

scene('stored outputs', async ({ app, page, freshDemo, capture }) => {
  const formId = await submitServiceReport(freshDemo, ROUTINE_VISIT);
  await app.signIn(freshDemo.users.office, `submitted/${formId}`);
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByText(/^Invoice · \d+ kB/)).toBeVisible();
  await capture('documents');
  await app.pressButton('Preview Form PDF');
  await expect(page.getByRole('img', { name: /^Page 1 of/ })).toBeVisible();
  await capture('stored-output');
});

scene('withheld invoice', async ({ app, page, organisation, capture }) => {
  const formId = await submitWithheldForm(organisation);
  await app.signIn(organisation.users.admin, 'delivery');
  await page.getByRole('radio', { name: /^Alerts/ }).click();
  await app.pressButton('Details');
  await app.pressButton('Issue invoice');
  await expect(page.getByText('Not issued', { exact: true })).toBeVisible();
  await capture('withheld-alert');

  await app.open(`submitted/${formId}`);
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByText('Withheld', { exact: true })).toBeVisible();
  await capture('withheld-documents');
  await app.pressButton('Edit format');
  await app.pressButton(/^Total on the form/);
  await page.getByRole('radio', { name: 'Total', exact: true }).click();
  await app.pressButton('Save');
  await app.pressButton('Issue invoice');
  await expect(page.getByText('Repair invoice INV-0001')).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Invoice INV-0001 issued')).toBeVisible();
  await capture('issued-history');
});
