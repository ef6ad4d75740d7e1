import { pullLookupLists } from '../lookups/lookupCache';
import { pullPageImages } from '../paper/pageImages';
import type { ResourcePullStep } from './ResourceCache';

export const RESOURCE_PULL_STEPS: ResourcePullStep[] = [pullLookupLists, pullPageImages];
