import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useCloseScreen } from '@/hooks/use-close-screen';

import { useOverlays } from './overlay-context';

export interface FormStatus {
  readonly hasChanges: boolean;
  /** Whether the form's record has been saved or deleted. */
  readonly isFinished: boolean;
}

/** Asks before any navigation discards a form's changes, and closes the form once it is finished. */
export function DiscardGuard({ hasChanges, isFinished }: FormStatus): null {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { showDialog } = useOverlays();

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    const result = await showDialog({
      icon: 'discard',
      tone: 'overdue',
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
    });
    // By default this screen becomes the action's source, which an outer navigator would reject.
    if (result === 'confirm') navigation.dispatch({ source: undefined, ...data.action });
  });

  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished, closeScreen]);

  return null;
}
