import { publishTemplate } from '../dev/demo/templates';
import { EditorDriver } from './support/EditorDriver';
import { submitAndLoadForm } from './support/editorFixtures';
import { expect, test } from './support/fixtures';
import { STARTER_FORMS } from './support/starterForms';
import { VIEWPORTS } from './support/viewports';

for (const size of ['phone', 'tablet'] as const) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport: VIEWPORTS[size] });

    for (const { name, signatureLabel, fillForm, expectedValues } of STARTER_FORMS) {
      test(`the ${name} is filled by touch and accepted`, async ({ app, organisation }) => {
        const { admin, field } = organisation.users;
        const starters = await admin.api.get('/starter-templates');
        await publishTemplate(admin.api, starters.filter(starter => starter.name === name)[0]);
        const editor = new EditorDriver(app);
        await app.signIn(field);
        await editor.createForm(name);

        await fillForm(app, editor);
        await editor.signField(signatureLabel);

        expect((await submitAndLoadForm(app, field.api)).values).toMatchObject(expectedValues);
      });
    }
  });
}
