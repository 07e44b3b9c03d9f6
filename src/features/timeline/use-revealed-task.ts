import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Task } from '@/domain/types';
import { clearRevealRequest, useRevealRequest } from '@/hooks/reveal-task';
import { useAppState } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';

export const HIGHLIGHT_DURATION_MS = 1800;

/** Returns the task of a `revealTask` request, for as long as its row is highlighted. */
export function useRevealedTask(): Task | undefined {
  const pendingRequest = useRevealRequest();
  // A list that is covered by a modal cannot be scrolled, and its highlight would not be seen.
  const request = useIsFocused() ? pendingRequest : null;

  useEffect(() => {
    if (!request) return;
    const timeoutId = setTimeout(clearRevealRequest, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [request]);
  useEffect(() => clearRevealRequest, []);

  return useAppState((state) => selectTask(state, request?.taskId ?? null));
}
