import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createOutputTasks(_dependencies: Dependencies): TaskList {
  return {};
}
