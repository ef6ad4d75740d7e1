import type { CompiledTemplate, FormValues } from '@triplicate/form-engine';
import { useEffect, useState } from 'react';
import { createTrialSession } from '../../services/editing/createTrialSession';
import type { EditSession } from '../../services/editing/EditSession';
import { usePlatform } from '../usePlatform';

export function useSampleSession(template: CompiledTemplate, values?: FormValues): EditSession {
  const platformAdapters = usePlatform();
  const [session] = useState(() => createTrialSession({ template, platformAdapters, values }));
  useEffect(() => () => session.closeSession(), [session]);
  return session;
}
