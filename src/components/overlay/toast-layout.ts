/** The measured heights that keep toasts and controls clear of each other. */
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { toastStore } from './toast-store';

interface ToastLayout {
  /** The total height of the pinned footers on screen, the tab bar included. */
  readonly footerHeight: number;
  /** The height of the latest toasts, with their margins. */
  readonly toastHeight: number;
}

const layoutStore = createStore<ToastLayout>(() => ({ footerHeight: 0, toastHeight: 0 }));

/** Raises toasts by `height` until the returned function is called. */
export function reserveFooterHeight(height: number): () => void {
  layoutStore.setState(({ footerHeight }) => ({ footerHeight: footerHeight + height }));
  return () =>
    layoutStore.setState(({ footerHeight }) => ({ footerHeight: footerHeight - height }));
}

export function setToastHeight(toastHeight: number): void {
  layoutStore.setState({ toastHeight });
}

export function useFooterHeight(): number {
  return useStore(layoutStore, (layout) => layout.footerHeight);
}

/** Returns the height that toasts cover, which is 0 while there are none. */
export function useToastClearance(): number {
  const hasToast = useStore(toastStore, (state) => Boolean(state.undoToast ?? state.noticeToast));
  return useStore(layoutStore, (layout) => (hasToast ? layout.toastHeight : 0));
}
