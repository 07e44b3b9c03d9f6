import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { openRoute } from './navigation';
import { waitForPaint } from './wait-for-paint';

/** Closes every modal in one transition, unless a form below this stack has unsaved changes. */
async function exitToTimeline(navigation: { isFocused(): boolean; goBack(): void }): Promise<void> {
  openRoute('timeline');
  await waitForPaint();
  if (!navigation.isFocused()) return;

  // The form refused. This stack closes first, so that "Keep editing" returns to the form.
  navigation.goBack();
  await waitForPaint();
  openRoute('timeline');
}

/** Leaves the modal stack whose layout calls it for the Timeline, once `isFinished` is true. */
export function useExitToTimeline(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) void exitToTimeline(navigation);
  }, [isFinished, navigation]);
}
