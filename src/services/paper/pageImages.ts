import type { PageBackground } from '@triplicate/form-engine';
import type { ResourcePullContext } from '../resources/ResourceCache';

/** A page never changes, so its image is downloaded once. */
export function getPageImageUri(
  { api, resources }: Pick<ResourcePullContext, 'api' | 'resources'>,
  { documentId, pageIndex }: PageBackground,
): Promise<string> {
  return resources.getFileUri(`page-${documentId}-${pageIndex}.jpg`, async () => {
    const path = { id: documentId, pageIndex };
    return (await api.download('/documents/{id}/pages/{pageIndex}', { path })).bytes;
  });
}

export async function pullPageImages(context: ResourcePullContext): Promise<void> {
  const sections = context.definitions.flatMap(definition => definition.sections);
  for (const page of sections.flatMap(section => section.page ?? [])) {
    await getPageImageUri(context, page);
  }
}
