import type { FormValues, TemplateDefinition } from '@triplicate/form-engine';
import { FormFiller } from '../../dev/demo/FormFiller';
import type { Organisation } from '../../dev/demo/organisation';
import { publishTemplate } from '../../dev/demo/templates';
import type { Schemas } from '../../src/services/api/apiTypes';

const SITE_VISIT: TemplateDefinition = {
  titleFieldId: 'site',
  signLockedFieldIds: [],
  sections: [
    {
      id: 'visit',
      title: 'Visit',
      fields: [
        { id: 'site', label: 'Site', type: 'text', layout: { x: 0, y: 0, w: 4, h: 1 } },
        { id: 'contact', label: 'Contact', type: 'text', layout: { x: 4, y: 0, w: 4, h: 1 } },
        { id: 'cost', label: 'Cost', type: 'number', layout: { x: 8, y: 0, w: 4, h: 1 } },
      ],
    },
  ],
};

/** Publishes a small template, and returns shortcuts that set up its workflow through the API. */
export async function publishSiteVisit({ users }: Organisation) {
  const { api } = users.admin;
  const template = await publishTemplate(api, { name: 'Site visit', definition: SITE_VISIT });
  const path = { id: template.id };

  async function saveRoutes(...routes: Partial<Schemas['WorkflowRoute']>[]) {
    const defaults = {
      name: 'All forms',
      condition: null,
      approverId: null,
      outputFormatIds: [],
      targetIds: [],
    };
    const body = { routes: routes.map(route => ({ ...defaults, ...route })) };
    await api.put('/templates/{id}/workflow', { path, body });
  }

  return {
    builderPath: `workflows/${template.id}`,
    saveRoutes,
    getRoutes: async () => (await api.get('/templates/{id}/workflow', { path })).routes,

    /** Saves one route that emails a PDF of every form. */
    async routeToEmail(
      recipients: { addresses: string[]; recipientFieldId?: string },
      approverId: string | null = null,
    ) {
      const format = await api.post('/output-formats', {
        body: { name: 'Visit PDF', kind: 'pdf' },
      });
      const target = await api.post('/delivery-targets', {
        body: { name: 'Accounts', config: { kind: 'email', ...recipients } },
      });
      await saveRoutes({ approverId, outputFormatIds: [format.id], targetIds: [target.id] });
    },

    async submitVisit(values: FormValues) {
      const form = new FormFiller(users.field, template, values);
      await form.submit();
      return form.id;
    },
  };
}
