import { createStore } from 'zustand/vanilla';

export const TOAST_TIMEOUT_MS = 5000;

export interface Toast {
  readonly title: string;
  /** The title of the task that the toast is about, or a count of several. */
  readonly taskTitle?: string;
  readonly message?: string;
  readonly isError?: boolean;
  readonly onUndo?: () => void;
}

/** The two toasts have separate slots, so that a notice never cuts an offer of Undo short. */
interface ToastSlots {
  readonly undoToast: Toast | null;
  readonly noticeToast: Toast | null;
}

const NO_TOASTS: ToastSlots = { undoToast: null, noticeToast: null };

/** Toasts and their timeouts live outside every screen, so navigation does not affect them. */
export const toastStore = createStore<ToastSlots>(() => NO_TOASTS);

/** Shows `content` for `TOAST_TIMEOUT_MS`, and returns the toast that `removeToast` accepts. */
export function addToast(content: Toast): Toast {
  const toast = { ...content };
  toastStore.setState(({ noticeToast }) =>
    toast.onUndo
      ? // The user's latest action outdates any notice but an error.
        { undoToast: toast, noticeToast: noticeToast?.isError ? noticeToast : null }
      : { noticeToast: toast },
  );
  setTimeout(() => removeToast(toast), TOAST_TIMEOUT_MS);
  return toast;
}

/** Does nothing when `toast` has already expired or been replaced. */
export function removeToast(toast: Toast): void {
  const { undoToast, noticeToast } = toastStore.getState();
  if (toast === undoToast) toastStore.setState({ undoToast: null });
  if (toast === noticeToast) toastStore.setState({ noticeToast: null });
}

export function removeAllToasts(): void {
  toastStore.setState(NO_TOASTS);
}
