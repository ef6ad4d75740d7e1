import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SignatureDrawing } from '@triplicate/form-engine';
import type { AttachmentSource } from '../../services/editing/EditSession';

// An attachment never changes, and most are on the device, so these queries also run offline.
const ATTACHMENT_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
} as const;

export function usePhotoUri(source: AttachmentSource, photoId: string): UseQueryResult<string> {
  return useQuery({
    ...ATTACHMENT_QUERY_OPTIONS,
    queryKey: ['photoUri', photoId],
    queryFn: () => source.getPhotoUri(photoId),
  });
}

export function useSignatureDrawing(
  source: AttachmentSource,
  signatureId: string,
): UseQueryResult<SignatureDrawing> {
  return useQuery({
    ...ATTACHMENT_QUERY_OPTIONS,
    queryKey: ['signatureDrawing', signatureId],
    queryFn: () => source.getSignatureDrawing(signatureId),
  });
}
