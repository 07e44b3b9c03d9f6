import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'card';
const UNDO_TIMEOUT_MS = 5000;

export interface ToastContent {
  readonly title: string;
  readonly message?: string;
  readonly isError?: boolean;
  readonly onUndo?: () => void;
}

let visibleContent: ToastContent | null = null;
let queuedError: ToastContent | null = null;

function handleHidden(content: ToastContent): void {
  if (visibleContent !== content) return;
  const nextContent = queuedError;
  visibleContent = null;
  queuedError = null;
  if (nextContent) showToast(nextContent);
}

function presentToast(content: ToastContent): void {
  visibleContent = content;
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: UNDO_TIMEOUT_MS,
    onHide: () => handleHidden(content),
  });
}

/** Shows `content` in place of any other toast, except that an error waits for an offer of Undo. */
export function showToast(content: ToastContent): void {
  if (content.isError && visibleContent?.onUndo) {
    queuedError = content;
    return;
  }
  // The library lifts a toast above the keyboard on iOS only.
  if (Platform.OS === 'android' && content.onUndo) Keyboard.dismiss();
  presentToast(content);
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}

/** Shows the current toast in a host that has just mounted, such as after a modal's has closed. */
export function resumeToast(): void {
  if (visibleContent) presentToast(visibleContent);
}

/** Drops the current toast, so that no later host resumes it. */
export function discardToast(): void {
  visibleContent = null;
  queuedError = null;
}
