import { ApiError } from '../../../src/services/api/ApiError';
import { createAutosave, toDraft, type WorkingCopy } from '../../../src/services/builder/autosave';
import { createBuilderStore } from '../../../src/services/builder/builderStore';
import { timesheet } from '../../support/templateDrafts';

/** A server with the real one's rule: a stale revision conflicts unless the content is stored already. */
function setUpAutosave() {
  const server = {
    record: { id: 'id', name: 'Timesheet', description: '', definition: timesheet, revision: 1 },
    losesResponse: false,
  };
  const api = {
    get: async () => server.record,
    put: jest.fn(async (_path, { body }) => {
      const { revision, name } = server.record;
      if (body.name !== name && body.revision !== revision) {
        const details = { revision, updatedByName: 'Sam' };
        throw new ApiError({ code: 'revisionConflict', message: 'Stale', status: 409, details });
      }
      server.record = {
        ...server.record,
        ...body,
        revision: revision + Number(body.name !== name),
      };
      if (server.losesResponse) {
        throw new ApiError({ code: 'timeout', message: 'Response lost' });
      }
      return server.record;
    }),
  };
  const device = { storedEdits: null as WorkingCopy | null };

  function openBuilder() {
    const workingCopy = device.storedEdits ?? {
      record: server.record as never,
      draft: null,
      unconfirmedDraft: null,
    };
    const builder = createBuilderStore(toDraft(workingCopy.record));
    const autosave = createAutosave(api as never, builder, workingCopy, edits => {
      device.storedEdits = JSON.parse(JSON.stringify(edits));
    });
    autosave.startSaving();
    const setName = (name: string) => builder.getState().editDraft({ name });
    return { builder, autosave, setName };
  }

  async function restartBuilder() {
    jest.clearAllTimers();
    const session = openBuilder();
    await jest.runAllTimersAsync();
    return session;
  }

  return { server, api, device, restartBuilder, ...openBuilder() };
}

async function setUpConflict() {
  const context = setUpAutosave();
  context.server.record = { ...context.server.record, name: 'Theirs', revision: 2 };
  context.setName('Mine');
  await context.autosave.saveNow();
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('sends a burst of edits in one request', async () => {
  const { api, setName } = setUpAutosave();
  ['A', 'AB', 'ABC'].forEach(setName);

  await jest.runAllTimersAsync();

  expect(api.put.mock.calls.map(([, { body }]) => body.name)).toEqual(['ABC']);
});

test('also saves an edit made during a request', async () => {
  const { server, autosave, setName } = setUpAutosave();
  setName('First');
  const save = autosave.saveNow();

  setName('Second');
  await save;

  expect(server.record.name).toBe('Second');
});

test('does not conflict with its own save after a lost response', async () => {
  const { server, autosave, setName } = setUpAutosave();
  server.losesResponse = true;
  setName('First');
  await autosave.saveNow();
  server.losesResponse = false;

  setName('Second');
  await jest.runAllTimersAsync();

  expect(autosave.store.getState()).toMatchObject({ conflict: null, record: { name: 'Second' } });
});

test('stops at the edit of another administrator', async () => {
  const { server, autosave } = await setUpConflict();

  expect([server.record.name, autosave.store.getState().conflict?.updatedByName]).toEqual([
    'Theirs',
    'Sam',
  ]);
});

test('overwrites the other edit on request', async () => {
  const { server, autosave } = await setUpConflict();

  await autosave.overwriteConflict();

  expect(server.record.name).toBe('Mine');
});

test('keeps the replaced draft in the undo history', async () => {
  const { builder, autosave } = await setUpConflict();
  await autosave.loadConflictingVersion();

  builder.getState().undoEdit();

  expect(builder.getState().draft.name).toBe('Mine');
});

describe('after a restart', () => {
  test('saves an edit that was never sent', async () => {
    const { server, setName, restartBuilder } = setUpAutosave();
    setName('Typed offline');

    await restartBuilder();

    expect(server.record.name).toBe('Typed offline');
  });

  test('removes the stored edits once they are saved', async () => {
    const { device, setName, restartBuilder } = setUpAutosave();
    setName('Typed offline');

    await restartBuilder();

    expect(device.storedEdits).toBeNull();
  });

  test('does not conflict with a request that was in flight', async () => {
    const { server, api, autosave, setName, restartBuilder } = setUpAutosave();
    api.put.mockImplementationOnce(() => new Promise(() => {}));
    setName('First');
    void autosave.saveNow();
    server.record = { ...server.record, name: 'First', revision: 2 };
    setName('Second');

    await restartBuilder();

    expect(server.record.name).toBe('Second');
  });

  test("keeps the edits without overwriting another administrator's", async () => {
    const { server, restartBuilder } = await setUpConflict();

    const { builder } = await restartBuilder();

    expect([server.record.name, builder.getState().draft.name]).toEqual(['Theirs', 'Mine']);
  });

  test('does not restore discarded edits', async () => {
    const { autosave, restartBuilder } = await setUpConflict();
    autosave.discardEdits();

    const { builder } = await restartBuilder();

    expect(builder.getState().draft.name).toBe('Theirs');
  });
});
