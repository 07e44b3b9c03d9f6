/** Operations on lists of tasks that are in deadline order. */
import type { Task } from '../types';

/** Returns the index of the first task due at or after `instantUtc`, or else `tasks.length`. */
export function findDeadlineIndex(tasks: readonly Task[], instantUtc: string): number {
  let lowIndex = 0;
  let highIndex = tasks.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const task = tasks[middleIndex];
    if (task && task.deadlineUtc < instantUtc) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the tasks due in [`startUtc`, `endUtc`). */
export function sliceByDeadline(tasks: readonly Task[], startUtc: string, endUtc: string): Task[] {
  return tasks.slice(findDeadlineIndex(tasks, startUtc), findDeadlineIndex(tasks, endUtc));
}

/** Returns both lists as one, without sorting the long `tasks` again. */
export function mergeByDeadline(tasks: readonly Task[], otherTasks: readonly Task[]): Task[] {
  const segments: Task[][] = [];
  let startIndex = 0;
  for (const otherTask of otherTasks) {
    const endIndex = findDeadlineIndex(tasks, otherTask.deadlineUtc);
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
  for (let index = findDeadlineIndex(tasks, deadlineUtc); ; index++) {
    const task = tasks[index];
    if (task?.deadlineUtc !== deadlineUtc) return undefined;
    if (task.id === taskId) return task;
  }
}
