import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { toDraft, toTemplateBody } from '../../services/builder/autosave';
import type { TemplateDraft } from '../../services/builder/builderStore';
import {
  createTemplateFile,
  MAX_TEMPLATE_FILE_BYTES,
  readTemplateFile,
  TemplateFileError,
} from '../../services/builder/templateFile';
import { bundleTemplate, unbundleTemplate } from '../../services/builder/templateTransfer';
import { writeUnsavedEdits } from '../../services/resources/unsavedEdits';
import { usePlatform } from '../usePlatform';
import { useApi, useWorkspace } from '../useWorkspace';
import { TEMPLATE_LIST_KEY } from './useTemplateQueries';

type Template = Schemas['Template'];
type Mutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;

/** A mutation after which the list is reloaded and the device's own templates are synced. */
export function useTemplateMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Result, Variables> {
  const queryClient = useQueryClient();
  const workspace = useWorkspace();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void workspace.syncNow('automatic');
      return queryClient.invalidateQueries({ queryKey: TEMPLATE_LIST_KEY });
    },
  });
}

export function useCreateTemplate(): Mutation<Template, TemplateDraft> {
  const api = useApi();
  return useTemplateMutation(draft => api.post('/templates', { body: toTemplateBody(draft) }));
}

export function useCopyTemplate(): Mutation<Template, { id: string; name: string }> {
  const api = useApi();
  return useTemplateMutation(({ id, name }) =>
    api.post('/templates/{id}/copy', { path: { id }, body: { name } }),
  );
}

export function useRetireTemplate(): Mutation<Template, string> {
  const api = useApi();
  return useTemplateMutation(id => api.post('/templates/{id}/retire', { path: { id } }));
}

export function useDeleteTemplate(): Mutation<void, string> {
  const { api, resources } = useWorkspace();
  return useTemplateMutation(async id => {
    await api.delete('/templates/{id}', { path: { id } });
    writeUnsavedEdits(resources, 'template', id, null);
    writeUnsavedEdits(resources, 'workflow', id, null);
  });
}

/** Resolves with false if the user cancels. */
export function useExportTemplate(): Mutation<boolean, string> {
  const api = useApi();
  const { documents } = usePlatform();
  return useMutation({
    mutationFn: async id => {
      const template = await api.get('/templates/{id}', { path: { id } });
      return documents.saveDocument(
        createTemplateFile(await bundleTemplate(api, toDraft(template))),
      );
    },
  });
}

/** Resolves with null if the user cancels. */
export function useImportTemplate(): Mutation<Template | null, void> {
  const api = useApi();
  const { documents } = usePlatform();
  return useTemplateMutation(async () => {
    const maxByteCount = MAX_TEMPLATE_FILE_BYTES;
    const result = await documents.pickDocument({ kinds: ['json'], maxByteCount });
    if (result.status === 'tooLarge') {
      throw new TemplateFileError('bodyTooLarge', `File exceeds ${maxByteCount} bytes`);
    }
    if (result.status !== 'picked') {
      return null;
    }
    const draft = await unbundleTemplate(api, readTemplateFile(result.file));
    return api.post('/templates', { body: toTemplateBody(draft) });
  });
}
