import type { CompiledTemplate } from '@triplicate/form-engine';
import { useEffect, useState } from 'react';
import { createTrialSession } from '../../services/editing/createTrialSession';
import type { EditSession } from '../../services/editing/EditSession';
import { usePlatform } from '../usePlatform';

interface Trial {
  session: EditSession | null;
  startTrial(template: CompiledTemplate): void;
  endTrial(): void;
}

/** A form on a draft template that is never stored or sent. */
export function useTrial(): Trial {
  const platformAdapters = usePlatform();
  const [session, setSession] = useState<EditSession | null>(null);
  useEffect(() => () => session?.closeSession(), [session]);
  return {
    session,
    startTrial: template => setSession(createTrialSession({ template, platformAdapters })),
    endTrial: () => setSession(null),
  };
}
