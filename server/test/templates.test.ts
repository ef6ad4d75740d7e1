import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildDefinition, publishNextVersion, publishTemplate } from './support/fixtures';
import { getSuccessBody } from './support/testClient';
import { createTestServer } from './support/testServer';

const server = await createTestServer();
const { admin, field, office } = await server.createOrganisation();
const name = 'Service report';
const definition = buildDefinition([{ id: 'serial' }]);
const changedDefinition = buildDefinition([{ id: 'model' }]);

const createDraft = (draftDefinition = definition) =>
  getSuccessBody(admin.post('/templates', { name, definition: draftDefinition }));
const saveDraft = (id: string, revision: number, draftDefinition) =>
  admin.put(`/templates/${id}`, { name, revision, definition: draftDefinition });
const publish = (id: string, revision = 1) => admin.post(`/templates/${id}/publish`, { revision });
const listOfferedIds = async () =>
  (await field.get('/sync/templates')).body.templates.map(template => template.id);

describe('a draft', () => {
  test('is hidden from the office and from devices', async () => {
    const { id } = await createDraft();

    expect(
      (await office.get('/templates')).body.templates.map(template => template.id),
    ).not.toContain(id);
    expect(await listOfferedIds()).not.toContain(id);
  });

  test('names the other editor when its revision is stale', async () => {
    const { id } = await createDraft();
    await saveDraft(id, 1, changedDefinition);

    const response = await saveDraft(id, 1, definition);

    expect(response.body).toMatchObject({
      code: 'revisionConflict',
      details: { revision: 2, updatedByName: admin.displayName },
    });
  });

  test('accepts a repeated save whose response was lost', async () => {
    const { id } = await createDraft();
    await saveDraft(id, 1, changedDefinition);

    expect((await saveDraft(id, 1, changedDefinition)).body.revision).toBe(2);
  });

  test('can be deleted', async () => {
    const { id } = await createDraft();

    await admin.delete(`/templates/${id}`);

    expect((await admin.get(`/templates/${id}`)).status).toBe(404);
  });

  test('results from copying a published template', async () => {
    const { id } = await publishTemplate(admin, definition);

    const response = await admin.post(`/templates/${id}/copy`, { name: 'Copy' });

    expect(response.body).toMatchObject({
      name: 'Copy',
      status: 'draft',
      definition,
      versions: [],
    });
  });
});

describe('publishing', () => {
  test('lists a circular reference', async () => {
    const { id } = await createDraft(
      buildDefinition([
        { id: 'a', type: 'calculated', formula: 'b' },
        { id: 'b', type: 'calculated', formula: 'a' },
      ]),
    );

    expect((await publish(id)).body.details.issues[0].code).toBe('circularReference');
  });

  test('refuses a lookup list that the organisation does not have', async () => {
    const lookup = { listId: randomUUID(), valueColumn: 'name', fills: [] };
    const { id } = await createDraft(buildDefinition([{ id: 'site', type: 'option', lookup }]));

    expect((await publish(id)).body.details.issues).toMatchObject([
      { code: 'invalidLookup', fieldId: 'site' },
    ]);
  });

  test('leaves earlier versions unchanged', async () => {
    const template = await publishTemplate(admin, definition);

    await publishNextVersion(admin, template, changedDefinition);

    expect((await field.get(`/templates/${template.id}/versions/1`)).body.definition).toEqual(
      definition,
    );
  });

  test('adds no version when nothing has changed', async () => {
    const { id } = await publishTemplate(admin, definition);
    await saveDraft(id, 1, changedDefinition);
    await saveDraft(id, 2, definition);

    expect((await publish(id, 3)).body.latestVersion).toBe(1);
  });

  test('prevents deletion, because a device may hold forms offline', async () => {
    const { id } = await publishTemplate(admin, definition);

    expect((await admin.delete(`/templates/${id}`)).body.code).toBe('templatePublished');
  });

  test('offers a retired template again', async () => {
    const { id } = await publishTemplate(admin, definition);
    await admin.post(`/templates/${id}/retire`);
    expect(await listOfferedIds()).not.toContain(id);

    await publish(id);

    expect(await listOfferedIds()).toContain(id);
  });
});

describe('a field that is in use', () => {
  const options = ['low', 'high'].map(value => ({ value, label: value }));
  const risk = { id: 'risk', label: 'Risk', type: 'option', options } as const;
  const total = { id: 'total', label: 'Total', type: 'number' } as const;

  test.each([
    ['removed', [risk], { fieldLabel: 'Total', optionValue: null }],
    ['retyped', [risk, { ...total, type: 'text' }], { fieldLabel: 'Total', optionValue: null }],
    [
      'stripped of its option',
      [{ ...risk, options: options.slice(0, 1) }, total],
      { fieldLabel: 'Risk', optionValue: 'high' },
    ],
  ])('by a route cannot be %s', async (_description, fields, usage) => {
    const { id } = await publishTemplate(admin, buildDefinition([risk, total]));
    const route = {
      name: 'Large jobs',
      condition: 'total > 100 OR risk = high',
      approverId: null,
      outputFormatIds: [],
      targetIds: [],
    };
    await getSuccessBody(admin.put(`/templates/${id}/workflow`, { routes: [route] }));
    await saveDraft(id, 1, buildDefinition(fields));

    expect((await publish(id, 2)).body.details.usages).toMatchObject([
      { kind: 'route', name: 'Large jobs', ...usage },
    ]);
  });

  test("by another template's follow-up cannot be removed", async () => {
    const { id } = await publishTemplate(admin, definition);
    await publishTemplate(
      admin,
      { ...changedDefinition, prefillTemplateId: id, prefillMap: { model: 'serial' } },
      'Survey',
    );
    await saveDraft(id, 1, changedDefinition);

    expect((await publish(id, 2)).body.details.usages).toMatchObject([
      { kind: 'followUp', name: 'Survey', fieldId: 'serial' },
    ]);
  });

  test('by an invoice cannot be removed', async () => {
    const { id } = await publishTemplate(admin, buildDefinition([{ id: 'customer' }, total]));
    const line = {
      kind: 'field',
      description: 'Work',
      quantityFieldId: null,
      unitPriceFieldId: 'total',
      fixedUnitPrice: null,
    };
    const invoiceMapping = { lineSources: [line], customerNameFieldId: 'customer' };
    await getSuccessBody(
      admin.post('/output-formats', {
        name: 'Invoice',
        kind: 'invoice',
        templateId: id,
        invoiceMapping,
      }),
    );
    await saveDraft(id, 1, buildDefinition([{ id: 'customer' }]));

    expect((await publish(id, 2)).body.details.usages).toMatchObject([
      { kind: 'outputFormat', name: 'Invoice', fieldId: 'total' },
    ]);
  });
});
