import type { TemplateDefinition } from '@triplicate/form-engine';
import { FormFiller } from '../../dev/demo/FormFiller';
import type { Organisation } from '../../dev/demo/organisation';
import { createLookupList, publishTemplate } from '../../dev/demo/templates';
import { BuilderDriver } from '../support/BuilderDriver';
import { EditorDriver } from '../support/EditorDriver';
import { LONG_TITLE, LONG_WORD } from './longNames';
import { expect, scene } from './scene';

const LONG_LABEL = 'Pressure at the furthest radiator after the system has run for thirty minutes';

const DEFINITION: TemplateDefinition = {
  titleFieldId: 'site',
  signLockedFieldIds: [],
  sections: [
    {
      id: 'readings',
      title: LONG_TITLE,
      fields: [
        { id: 'site', label: LONG_WORD, type: 'text', layout: { x: 0, y: 0, w: 6, h: 1 } },
        { id: 'pressure', label: LONG_LABEL, type: 'number', layout: { x: 6, y: 0, w: 6, h: 1 } },
        {
          id: 'result',
          label: 'Result',
          type: 'option',
          options: [LONG_LABEL, LONG_WORD].map((label, index) => ({ value: `o${index}`, label })),
          layout: { x: 0, y: 1, w: 12, h: 1 },
        },
      ],
    },
    {
      id: 'repairs',
      title: 'Repairs',
      showIf: 'pressure > 1000',
      fields: [{ id: 'notes', label: 'Notes', type: 'text', layout: { x: 0, y: 0, w: 12, h: 1 } }],
    },
  ],
};

/** Gives a template, format, target, route, list and report long names, and submits one form. */
async function seedLongNames({ users, emailDomain }: Organisation) {
  const { api } = users.admin;
  const name = LONG_TITLE;
  const template = await publishTemplate(api, {
    name,
    description: LONG_WORD,
    definition: DEFINITION,
  });
  const format = await api.post('/output-formats', { body: { name: LONG_WORD, kind: 'pdf' } });
  const addresses = [`${LONG_WORD.slice(0, 60)}@${emailDomain}`.toLowerCase()];
  const target = await api.post('/delivery-targets', {
    body: { name, config: { kind: 'email', addresses } },
  });
  const route = { name, condition: 'pressure > 1000', approverId: null };
  await api.put('/templates/{id}/workflow', {
    path: { id: template.id },
    body: { routes: [{ ...route, outputFormatIds: [format.id], targetIds: [target.id] }] },
  });
  const listId = await createLookupList(api, name, [
    [LONG_LABEL, 'Code'],
    [LONG_TITLE, LONG_WORD],
  ]);
  await api.post('/reports', {
    body: {
      name: LONG_WORD,
      definition: {
        templateId: template.id,
        period: 'last30Days',
        statuses: ['completed'],
        columnKeys: ['text.site', 'number.pressure'],
      },
    },
  });
  await new FormFiller(users.field, template, { site: LONG_TITLE, pressure: '1250' }).submit();
  return { templateId: template.id, formatId: format.id, targetId: target.id, listId };
}

scene('long names', async ({ app, page, organisation, capture }) => {
  const { templateId, formatId, targetId, listId } = await seedLongNames(organisation);
  await app.signIn(organisation.users.admin);
  for (const [name, path] of [
    ['new-form', 'new-form'],
    ['submitted', 'submitted'],
    ['templates', 'templates'],
    ['workflows', 'workflows'],
    ['workflow', `workflows/${templateId}`],
    ['output-formats', 'output-formats'],
    ['output-format', `output-formats/edit?formatId=${formatId}`],
    ['delivery-target', `delivery/targets/${targetId}`],
    ['lookup-lists', 'lookup-lists'],
    ['lookup-list', `lookup-lists/${listId}`],
    ['reports', 'reports'],
  ]) {
    await app.open(path);
    const longText = page.getByText(LONG_TITLE).or(page.getByText(LONG_WORD));
    await expect(longText.filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(name);
  }
  await app.pressButton(new RegExp(`^${LONG_WORD}`));
  await expect(page.getByRole('table')).toBeVisible();
  await capture('report');

  await app.open('delivery');
  await expect(page.getByText('1 route')).toBeVisible();
  await capture('delivery-targets');
  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await capture('delivery-log');

  await app.open(`templates/${templateId}`);
  await new BuilderDriver(app).getField(LONG_LABEL).first().click();
  await capture('builder');
  await app.open();
  await new EditorDriver(app).createForm(LONG_TITLE);
  await capture('editor');
});
