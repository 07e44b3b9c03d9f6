import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'card';
export const UNDO_TIMEOUT_MS = 5000;

export interface ToastContent {
  readonly title: string;
  readonly message?: string;
  readonly isError?: boolean;
  readonly onUndo?: () => void;
}

let visibleContent: ToastContent | null = null;

function presentToast(content: ToastContent): void {
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: UNDO_TIMEOUT_MS,
    onShow: () => {
      visibleContent = content;
    },
    onHide: () => {
      if (visibleContent === content) visibleContent = null;
    },
  });
}

/** Shows `content` in the most recently mounted `ToastHost`, in place of any other toast. */
export function showToast(content: ToastContent): void {
  // The library lifts a toast above the keyboard on iOS only.
  if (Platform.OS === 'android') Keyboard.dismiss();
  presentToast(content);
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}

/** Shows the visible toast again in the remaining host, after a modal's host has unmounted. */
export function transferVisibleToast(): void {
  const content = visibleContent;
  visibleContent = null;
  if (content) presentToast(content);
}
