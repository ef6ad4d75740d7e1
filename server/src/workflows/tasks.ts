import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createWorkflowTasks(_dependencies: Dependencies): TaskList {
  return {};
}
