/** Names tasks briefly, because a Lock Screen shows about four lines of a notification. */
import { formatInteger } from '../text/number-format';
import { truncateText } from '../text/strings';
import type { Task } from '../types';

const MAX_LISTED_TASK_COUNT = 3;
const MAX_LISTED_TITLE_LENGTH = 40;

/** Returns "Essay, Lab, Quiz and 2 more". `formatItem` is called only for the tasks it names. */
export function formatTaskList(
  tasks: readonly Task[],
  formatItem: (shortTitle: string, task: Task) => string = (shortTitle) => shortTitle,
): string {
  const listText = tasks
    .slice(0, MAX_LISTED_TASK_COUNT)
    .map((task) => formatItem(truncateText(task.title, MAX_LISTED_TITLE_LENGTH), task))
    .join(', ');
  const unlistedCount = tasks.length - MAX_LISTED_TASK_COUNT;
  return unlistedCount > 0 ? `${listText} and ${formatInteger(unlistedCount)} more` : listText;
}
