import { pullLookupLists } from '../lookups/lookupCache';
import type { ResourcePullStep } from './ResourceCache';

export const RESOURCE_PULL_STEPS: ResourcePullStep[] = [pullLookupLists];
