import type { Field, TemplateDefinition } from '@triplicate/form-engine';
import type { Organisation } from '../../dev/demo/organisation';
import { publishTemplate } from '../../dev/demo/templates';
import type { Schemas } from '../../src/services/api/apiTypes';
import { BuilderDriver } from './BuilderDriver';
import { expect, test as baseTest } from './fixtures';

function createField(id: string, label: string, x: number, y: number): Field {
  return { id, label, type: 'number', layout: { x, y, w: 6, h: 1 } };
}

export const definition: TemplateDefinition = {
  signLockedFieldIds: [],
  sections: [
    {
      id: 'work',
      title: 'Work',
      fields: [
        createField('hours', 'Hours', 0, 0),
        createField('rate', 'Rate', 6, 0),
        { ...createField('total', 'Total', 0, 1), type: 'calculated', formula: 'hours * rate' },
      ],
    },
    { id: 'travel', title: 'Travel', fields: [createField('miles', 'Miles', 0, 0)] },
  ],
};

/** `templateId` opens a published timesheet in the builder. */
export const test = baseTest.extend<{ builder: BuilderDriver; templateId: string }>({
  builder: ({ app }, provide) => provide(new BuilderDriver(app)),
  templateId: async ({ app, builder, organisation: { users } }, provide) => {
    const { id } = await publishTemplate(users.admin.api, { name: 'Timesheet', definition });
    await app.signIn(users.admin, `templates/${id}`);
    await expect(builder.getField('Hours')).toBeVisible();
    await provide(id);
  },
});

export async function getSavedTemplate(
  { users }: Organisation,
  id: string,
): Promise<Schemas['Template']> {
  return users.admin.api.get('/templates/{id}', { path: { id } });
}

/** Each section as its fields in reading order, written `id:width`. */
export async function getSavedLayout(organisation: Organisation, id: string): Promise<string[]> {
  const template = await getSavedTemplate(organisation, id);
  return template.definition.sections.map(section =>
    section.fields.map(field => `${field.id}:${field.layout.w}`).join(' '),
  );
}
