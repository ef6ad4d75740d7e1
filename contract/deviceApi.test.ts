import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { DRAWING, JOB_SHEET } from '../__tests__/support/sync/jobSheet';
import { createSampleJpeg } from '../dev/standIns/createSampleJpeg';
import type { Schemas } from '../src/services/api/apiTypes';
import { createApiClient } from '../src/services/api/createApiClient';
import { startInMemoryServer, startRealServer } from './servers';

const servers = [await startRealServer(), await startInMemoryServer()];

describe.each(servers)('the $name server', ({ url, templateId, addFieldUser }) => {
  const publicApi = createApiClient({ serverUrl: url });

  async function signInNewUser(displayName: string) {
    const { email, password } = await addFieldUser(displayName);
    const { token, user } = await publicApi.post('/auth/login', { body: { email, password } });
    return { ...user, api: createApiClient({ serverUrl: url, getToken: () => token }) };
  }

  let ann: Awaited<ReturnType<typeof signInNewUser>>;
  let bob: typeof ann;
  beforeAll(async () => {
    ann = await signInNewUser('Ann Archer');
    bob = await signInNewUser('Bob Baker');
  });

  function buildWrite(overrides: Partial<Schemas['FormWrite']> = {}): Schemas['FormWrite'] {
    const values = { customer: 'Acme' };
    return {
      operationId: randomUUID(),
      syncRev: 0,
      templateId,
      templateVersion: 1,
      values,
      auditEntries: [],
      ...overrides,
    };
  }

  const save = (id: string, body = buildWrite()) =>
    ann.api.post('/forms/{id}/save', { path: { id }, body });
  const submit = (id: string, body = buildWrite()) =>
    ann.api.post('/forms/{id}/submit', { path: { id }, body });
  const handOver = (id: string, recipientId: string) =>
    ann.api.post('/forms/{id}/handover', {
      path: { id },
      body: { ...buildWrite(), recipientId, note: 'Your turn' },
    });
  const deleteForm = (id: string, syncRev: number) =>
    ann.api.post('/forms/{id}/delete', {
      path: { id },
      body: { operationId: randomUUID(), syncRev },
    });
  const getForm = (id: string) => ann.api.get('/forms/{id}', { path: { id } });
  const describeConflict = (form: object) => ({
    status: 409,
    code: 'syncConflict',
    details: { form },
  });

  test('refuses a wrong password', async () => {
    const login = publicApi.post('/auth/login', { body: { email: ann.email, password: 'wrong' } });
    await expect(login).rejects.toMatchObject({ status: 401, code: 'invalidCredentials' });
  });

  test('refuses a token after logout', async () => {
    const { api } = await signInNewUser('Cy Cooper');
    await api.post('/auth/logout');
    await expect(api.get('/sync/forms')).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  test('lists published templates', async () => {
    const { templates } = await ann.api.get('/sync/templates');
    expect(templates).toEqual([{ id: templateId, version: 1, name: 'Job sheet', description: '' }]);
  });

  test('lists co-workers without the user', async () => {
    const coworkerIds = (await ann.api.get('/sync/templates')).coworkers.map(({ id }) => id);
    expect(coworkerIds).toContain(bob.id);
    expect(coworkerIds).not.toContain(ann.id);
  });

  test('serves the definition of a template version', async () => {
    const path = { id: templateId, version: 1 };
    const { definition } = await ann.api.get('/templates/{id}/versions/{version}', { path });
    expect(definition).toMatchObject(JOB_SHEET);
  });

  test('creates a draft with recomputed values on its first save', async () => {
    const id = randomUUID();
    await save(id, buildWrite({ values: { hours: '2', total: '1.00' } }));
    expect(await getForm(id)).toMatchObject({
      status: 'draft',
      syncRev: 1,
      ownerName: 'Ann Archer',
      values: { hours: '2', total: '80.00' },
    });
  });

  test('answers a repeated operation with its first revision, and does not apply it', async () => {
    const [id, firstWrite] = [randomUUID(), buildWrite()];
    await save(id, firstWrite);
    await save(id, buildWrite({ syncRev: 1, values: { customer: 'Later' } }));
    expect(await save(id, firstWrite)).toMatchObject({ syncRev: 1 });
    expect(await getForm(id)).toMatchObject({ syncRev: 2, values: { customer: 'Later' } });
  });

  test('stores an audit entry once, with the user of the token', async () => {
    const id = randomUUID();
    const position = { lat: null, lon: null, accuracyM: null };
    const change = { fieldId: 'customer', oldValue: null, newValue: 'Acme' };
    const entry = {
      id: randomUUID(),
      sequence: 0,
      kind: 'edit' as const,
      at: '2001-01-01T00:00:00.000Z',
      ...position,
      ...change,
    };
    await save(id, buildWrite({ auditEntries: [entry] }));
    await save(id, buildWrite({ syncRev: 1, auditEntries: [entry] }));
    expect((await getForm(id)).auditEntries).toMatchObject([
      { id: entry.id, at: entry.at, userId: ann.id, ...change },
    ]);
  });

  test("answers a stale revision with the server's version", async () => {
    const id = randomUUID();
    await save(id);
    await expect(save(id)).rejects.toMatchObject(
      describeConflict({ syncRev: 1, values: { customer: 'Acme' } }),
    );
  });

  test('answers a write to a submitted form with a conflict', async () => {
    const id = randomUUID();
    await submit(id);
    const { syncRev } = await getForm(id);
    await expect(save(id, buildWrite({ syncRev }))).rejects.toMatchObject(
      describeConflict({ status: 'distributed' }),
    );
  });

  test('answers a write by an earlier assignee with a conflict', async () => {
    const id = randomUUID();
    const { syncRev } = await handOver(id, bob.id);
    await expect(save(id, buildWrite({ syncRev }))).rejects.toMatchObject(
      describeConflict({ assigneeId: bob.id }),
    );
  });

  test('answers a write to a deleted form with a conflict', async () => {
    const id = randomUUID();
    await save(id);
    await deleteForm(id, 1);
    await expect(save(id, buildWrite({ syncRev: 1 }))).rejects.toMatchObject(
      describeConflict({ deleted: true }),
    );
  });

  test('accepts the deletion of a form that it never received', async () => {
    expect(await deleteForm(randomUUID(), 0)).toMatchObject({ syncRev: 0 });
  });

  test('refuses an incomplete submit and stores nothing', async () => {
    const id = randomUUID();
    await expect(submit(id, buildWrite({ values: {} }))).rejects.toMatchObject({
      status: 422,
      code: 'formIncomplete',
      details: { missingFieldIds: ['customer'] },
    });
    await expect(getForm(id)).rejects.toMatchObject({ status: 404 });
  });

  test('moves a submitted form from the open list to the submitted list', async () => {
    const { api } = await signInNewUser('Di Dyer');
    const path = { id: randomUUID() };
    await api.post('/forms/{id}/save', { path, body: buildWrite() });
    expect(await api.get('/sync/forms')).toEqual({
      open: [{ ...path, syncRev: 1 }],
      submitted: [],
    });
    await api.post('/forms/{id}/submit', { path, body: buildWrite({ syncRev: 1 }) });
    expect(await api.get('/sync/forms')).toMatchObject({ open: [], submitted: [path] });
  });

  test('finds a submitted form in the archive', async () => {
    const id = randomUUID();
    await submit(id);
    const { forms } = await ann.api.get('/forms', { query: { templateId } });
    expect(forms[0]).toMatchObject({
      id,
      title: 'Acme',
      templateName: 'Job sheet',
      submittedByName: 'Ann Archer',
    });
  });

  test.each([
    ['muller', true],
    ['MÜLLER  &', true],
    ['ller & s', true],
    ['sö', true],
    ['12', true],
    ['&', true],
    ['東', true],
    ['er', false],
    ['sohne muller', false],
    ['%', false],
  ])('searches the archive for "%s" with the result %s', async (search, isFound) => {
    const id = randomUUID();
    await submit(id, buildWrite({ values: { customer: 'Müller & Söhne (12) 東京' } }));
    const { forms } = await ann.api.get('/forms', { query: { search } });
    expect(forms.some(form => form.id === id)).toBe(isFound);
  });

  test('gives a handed-over form to its recipient, with the note and a step', async () => {
    const id = randomUUID();
    await handOver(id, bob.id);
    expect((await bob.api.post('/sync/forms/batch', { body: { ids: [id] } })).forms).toMatchObject([
      {
        status: 'assigned',
        ownerId: ann.id,
        assigneeId: bob.id,
        sender: { name: 'Ann Archer', note: 'Your turn' },
        events: [{ kind: 'handedOver', targetUserName: 'Bob Baker' }],
      },
    ]);
  });

  test.each(['handover', 'submit'] as const)(
    'records the origin of a repeated %s once',
    async action => {
      const id = randomUUID();
      const origin = { at: '2001-02-03T04:05:06.000Z', lat: 51.5, lon: -0.12, accuracyM: null };
      const request = { path: { id }, body: { ...buildWrite({ origin }), recipientId: bob.id } };
      await ann.api.post(`/forms/{id}/${action}`, request);
      await ann.api.post(`/forms/{id}/${action}`, request);
      const userEvents = (await getForm(id)).events.filter(event => event.userName !== null);
      expect(userEvents).toMatchObject([{ userName: 'Ann Archer', details: origin }]);
    },
  );

  test('refuses a hand-over to an unknown user', async () => {
    await expect(handOver(randomUUID(), randomUUID())).rejects.toMatchObject({
      status: 422,
      code: 'recipientUnavailable',
    });
  });

  test("omits another user's draft from a batch", async () => {
    const id = randomUUID();
    await save(id);
    expect(await bob.api.post('/sync/forms/batch', { body: { ids: [id] } })).toEqual({ forms: [] });
  });

  test('accepts an attachment twice, before its form, and serves its bytes', async () => {
    const query = {
      id: randomUUID(),
      formId: randomUUID(),
      fieldId: 'photos',
      kind: 'photo' as const,
    };
    const upload = { query, bytes: createSampleJpeg(1), contentType: 'image/jpeg' };
    await ann.api.upload('/attachments', upload);
    expect(await ann.api.upload('/attachments', upload)).toEqual({ remoteKey: query.id });
    const { bytes } = await ann.api.download('/attachments/{id}', { path: { id: query.id } });
    expect(bytes).toEqual(upload.bytes);
  });

  test('refuses a form whose photo was not uploaded', async () => {
    const photo = { id: randomUUID(), width: 32, height: 24, byteCount: 1, annotations: [] };
    await expect(
      save(randomUUID(), buildWrite({ values: { photos: [photo] } })),
    ).rejects.toMatchObject({
      status: 422,
      code: 'attachmentMissing',
      details: { attachmentIds: [photo.id] },
    });
  });

  test('refuses a signature that does not match the locked values', async () => {
    const query = {
      id: randomUUID(),
      formId: randomUUID(),
      fieldId: 'signature',
      kind: 'signature' as const,
    };
    const bytes = Buffer.from(JSON.stringify(DRAWING));
    await ann.api.upload('/attachments', { query, bytes, contentType: 'application/json' });
    const signature = {
      id: query.id,
      signedAt: new Date().toISOString(),
      signerName: null,
      lockedValuesHash: '0'.repeat(64),
    };
    await expect(
      save(query.formId, buildWrite({ values: { customer: 'Acme', signature } })),
    ).rejects.toMatchObject({ status: 422, code: 'signatureMismatch' });
  });
});
