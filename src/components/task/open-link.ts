import { Linking } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';

import { showToast } from '../overlay/show-toast';

/** Returns a function that opens a URL from `text-links.ts` in its app, and reports a failure. */
export function useOpenLink(): (url: string) => void {
  const { logger } = useRuntime();

  return function openLink(url) {
    Linking.openURL(url).catch((error: unknown) => {
      // The system's message quotes the URL, which is a task's text.
      const cause = String(error).replaceAll(url, '<url>');
      logger.logError('Linking.openURL failed', cause);
      showToast({ title: 'No app here can open that link', isError: true });
    });
  };
}
