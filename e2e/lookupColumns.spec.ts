import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';

test('lookup list: a table column fills the price in its own row', async ({ app, page, demo }) => {
  const editor = new EditorDriver(app);
  await app.signIn(demo.users.secondField);
  await app.goOffline();
  await editor.createForm('Contract visit');
  await editor.addRow('Parts and labour', 1, { Qty: '2' });

  await editor.getFieldButton('Description, row 1').click();
  await page.getByRole('radio', { name: /Pressure relief valve/ }).click();

  await expect(editor.getTextBox('Unit price, row 1')).toHaveValue('23.40');
});
