/** Operations on lists of tasks that are in deadline order. */
import { countDueBefore } from '../tasks/task-order';
import type { Task } from '../types';

/** Returns the tasks due in [`startUtc`, `endUtc`). */
export function sliceByDeadline(tasks: readonly Task[], startUtc: string, endUtc: string): Task[] {
  return tasks.slice(countDueBefore(tasks, startUtc), countDueBefore(tasks, endUtc));
}

/** Returns both lists as one, without sorting the long `tasks` again. */
export function mergeByDeadline(tasks: readonly Task[], otherTasks: readonly Task[]): Task[] {
  const segments: Task[][] = [];
  let startIndex = 0;
  for (const otherTask of otherTasks) {
    const endIndex = countDueBefore(tasks, otherTask.deadlineUtc);
    segments.push(tasks.slice(startIndex, endIndex), [otherTask]);
    startIndex = endIndex;
  }
  return segments.flat().concat(tasks.slice(startIndex));
}

export function findTaskWithDeadline(
  tasks: readonly Task[],
  taskId: string,
  deadlineUtc: string,
): Task | undefined {
  for (let index = countDueBefore(tasks, deadlineUtc); ; index++) {
    const task = tasks[index];
    if (task?.deadlineUtc !== deadlineUtc) return undefined;
    if (task.id === taskId) return task;
  }
}
