import { createContext, useContext } from 'react';
import type { PlatformAdapters } from '../platform/PlatformAdapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platformAdapters = useContext(PlatformContext);
  if (!platformAdapters) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platformAdapters;
}
