import { AccessibilityInfo } from 'react-native';

import { addToast, type Toast } from './toast-store';

/** Shows `content` on whichever screen the user is on, and announces it to screen readers. */
export function showToast(content: Toast): Toast {
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.taskTitle, content.message].filter(Boolean).join('. '),
  );
  return addToast(content);
}
