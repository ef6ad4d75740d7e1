import { loadLookupList, pullLookupLists } from '../../src/services/lookups/lookupCache';

const LOOKUP = { listId: 'parts', valueColumn: 'Name', fills: [] };
const TABLE = {
  id: 'lines',
  type: 'table',
  columns: [{ id: 'part', type: 'option', lookup: LOOKUP }],
};

function createContext(fields = [TABLE]) {
  const entries = new Map();
  const lists = {
    parts: { contentHash: 'first', rows: [['Valve']] },
    unused: { contentHash: 'other', rows: [] },
  };
  const downloadedIds = [];
  const context = {
    definitions: [{ sections: [{ fields }] }],
    resources: {
      readJson: async key => entries.get(key) ?? null,
      writeJson: (key, value) => entries.set(key, value),
    },
    api: {
      get: jest.fn(async (path, options) => {
        if (path === '/lookup-lists') {
          return Object.entries(lists).map(([id, { contentHash }]) => ({ id, contentHash }));
        }
        downloadedIds.push(options.path.id);
        return lists[options.path.id];
      }),
    },
  };
  return { context, lists, downloadedIds };
}

test('downloads a list that a template uses once while it is unchanged', async () => {
  const { context, downloadedIds } = createContext();

  await pullLookupLists(context);
  await pullLookupLists(context);

  expect(downloadedIds).toEqual(['parts']);
});

test('sends no request when no template uses a list', async () => {
  const { context } = createContext([{ id: 'name', type: 'text' }]);

  await pullLookupLists(context);

  expect(context.api.get).not.toHaveBeenCalled();
});

test('replaces a list that is in memory when its hash changes', async () => {
  const { context, lists } = createContext();
  await loadLookupList(context, 'parts');
  lists.parts = { contentHash: 'second', rows: [['Pump']] };

  await pullLookupLists(context);

  expect((await loadLookupList(context, 'parts')).rows).toEqual([['Pump']]);
});

test('keeps the cached list when its download fails', async () => {
  const { context } = createContext();
  await pullLookupLists(context);
  context.api.get
    .mockResolvedValueOnce([{ id: 'parts', contentHash: 'second' }])
    .mockRejectedValue(new Error('offline'));

  await expect(pullLookupLists(context)).rejects.toThrow('offline');

  expect((await loadLookupList(context, 'parts')).rows).toEqual([['Valve']]);
});
