/** Names tasks briefly, because a Lock Screen shows about four lines of a notification. */
import { formatInteger } from '../text/number-format';
import type { Task } from '../types';

const MAX_LISTED_TASK_COUNT = 3;
const MAX_LISTED_TITLE_LENGTH = 40;

function shortenTitle(title: string): string {
  const codePoints = Array.from(title);
  if (codePoints.length <= MAX_LISTED_TITLE_LENGTH) return title;
  const prefix = codePoints.slice(0, MAX_LISTED_TITLE_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns "Essay, Lab, Quiz and 2 more". `formatItem` is called only for the tasks it names. */
export function formatTaskList(
  tasks: readonly Task[],
  formatItem: (shortTitle: string, task: Task) => string = (shortTitle) => shortTitle,
): string {
  const listText = tasks
    .slice(0, MAX_LISTED_TASK_COUNT)
    .map((task) => formatItem(shortenTitle(task.title), task))
    .join(', ');
  const unlistedCount = tasks.length - MAX_LISTED_TASK_COUNT;
  return unlistedCount > 0 ? `${listText} and ${formatInteger(unlistedCount)} more` : listText;
}
