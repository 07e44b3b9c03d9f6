import { Share } from 'react-native';

import { formatSharedLine } from '@/domain/deadline-parser/shared-line';
import type { Task } from '@/domain/types';
import { useRuntime } from '@/hooks/use-runtime';

import { showToast } from '../overlay/show-toast';

/** Returns a function that sends a task's deadline, as one line, to the system's share sheet. */
export function useShareTask(): (task: Task) => void {
  const { store, logger } = useRuntime();

  function reportFailure(cause: unknown): void {
    logger.logError('Failed to open the share sheet for a task', cause);
    showToast({ title: 'Couldn’t share this deadline', message: 'Try again.', isError: true });
  }

  return function shareTask(task) {
    Share.share({ message: formatSharedLine(task, store.getState().region) }).catch(reportFailure);
  };
}
