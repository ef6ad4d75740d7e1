import type { ApiClient } from '../../../src/services/api/ApiClient';
import { ApiError } from '../../../src/services/api/ApiError';
import { bundleTemplate, unbundleTemplate } from '../../../src/services/builder/templateTransfer';

const sections = [3, 1, 3].map((pageIndex, index) => ({
  id: `page_${index}`,
  title: 'Page',
  fields: [],
  page: { documentId: 'original', pageIndex, width: 595, height: 842 },
}));
const draft = { name: 'Permit', description: '', definition: { sections, signLockedFieldIds: [] } };

function createApi(downloadWithPost = async () => ({ bytes: Uint8Array.of(1) })): ApiClient {
  return { downloadWithPost, upload: async () => ({ id: 'copy' }) } as unknown as ApiClient;
}

test('bundles each page that the template shows once', async () => {
  const { documents } = await bundleTemplate(createApi(), draft);

  expect(documents).toMatchObject([{ documentId: 'original', pageIndexes: [3, 1] }]);
});

test('points each section at its page in the uploaded copy', async () => {
  const { definition } = await unbundleTemplate(
    createApi(),
    await bundleTemplate(createApi(), draft),
  );

  expect(definition.sections.map(section => section.page)).toMatchObject(
    [0, 1, 0].map(pageIndex => ({ documentId: 'copy', pageIndex })),
  );
});

test('bundles a template whose pages the organisation lacks', async () => {
  const error = new ApiError({ status: 404, code: 'notFound', message: 'Document does not exist' });

  expect(
    await bundleTemplate(
      createApi(() => Promise.reject(error)),
      draft,
    ),
  ).toEqual({ draft, documents: [] });
});
