import type { ResourcePullStep } from './ResourceCache';

export const RESOURCE_PULL_STEPS: ResourcePullStep[] = [];
