import { normalizeSearchText } from '../text/strings';
import type { Task } from '../types';

/** Tasks are immutable, so an edit replaces its cache key. */
const searchTextCache = new WeakMap<Task, string>();

function getSearchText(task: Task): string {
  let searchText = searchTextCache.get(task);
  if (searchText === undefined) {
    const detailTexts = task.details.map(({ label, value }) => `${label} ${value}`);
    searchText = normalizeSearchText([task.title, task.notes, ...detailTexts].join(' '));
    searchTextCache.set(task, searchText);
  }
  return searchText;
}

/** Returns the tasks whose title, notes and details contain every word of `query`, in any order. */
export function searchTasks(tasks: readonly Task[], query: string): readonly Task[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matchingTasks, word) => matchingTasks.filter((task) => getSearchText(task).includes(word)),
    tasks,
  );
}
