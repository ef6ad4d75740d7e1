import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createDeliveryTasks(_dependencies: Dependencies): TaskList {
  return {};
}
