/** Stands in for the system's link delivery. setup.ts installs it in expo-linking. */
import { Linking } from 'react-native';

let launchUrl: string | null = null;
const urlListeners = new Set<(event: { url: string }) => void>();

export const fakeLinking = {
  getLinkingURL: () => launchUrl,
  getInitialURL: async () => launchUrl,
  addEventListener(_eventName: 'url', listener: (event: { url: string }) => void) {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  },
};

export function setLaunchUrl(url: string) {
  launchUrl = url;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Delivers `url` to the running app. */
export function deliverUrl(url: string) {
  urlListeners.forEach((listener) => listener({ url }));
}
