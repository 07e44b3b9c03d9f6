import type { AppState } from '@/store/app-state';
import { selectDeletedTask, selectTask } from '@/store/selectors';

import { showToast } from '../overlay/show-toast';

/** Says what has become of a task that is no longer in the state that an action expected. */
export function showTaskStateNotice(state: AppState, taskId: string): void {
  const task = selectTask(state, taskId);
  if (!task) {
    const taskTitle = selectDeletedTask(state, taskId)?.title;
    showToast({ title: 'That task is no longer here', taskTitle });
    return;
  }
  const title = task.status === 'done' ? 'That task is already done' : 'That task is already open';
  showToast({ title, taskTitle: task.title });
}
