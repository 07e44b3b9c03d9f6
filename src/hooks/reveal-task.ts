import { create } from 'zustand';

/** Each request is a new object, so the same task can be revealed twice in a row. */
interface RevealRequest {
  readonly taskId: string;
}

const useRevealStore = create<{ request: RevealRequest | null }>(() => ({ request: null }));

/**
 * Asks the Timeline to show the task with `taskId`: it selects the task's segment, closes the
 * search, unfolds the task's group, scrolls to its row and highlights it. This does not navigate.
 */
export function revealTask(taskId: string): void {
  useRevealStore.setState({ request: { taskId } });
}

export function clearRevealRequest(): void {
  useRevealStore.setState({ request: null });
}

export function useRevealRequest(): RevealRequest | null {
  return useRevealStore((state) => state.request);
}
