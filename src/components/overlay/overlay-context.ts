import { createContext, type ReactNode, use } from 'react';

import type { IconName } from '../ui/icon';

export interface SheetOptions {
  /** What a screen reader calls the sheet. */
  readonly label: string;
  /** Its root must report a height: `SheetScrollView`, or a bottom-sheet view or list. */
  readonly content: ReactNode;
  /** Set when the content has vertical gestures of its own, which the sheet's pan would take. */
  readonly isContentPanDisabled?: boolean;
  /** A share of the window's height. When omitted, the sheet can fill the screen. */
  readonly maxHeightFraction?: number;
}

export interface DialogItem {
  readonly icon: IconName;
  readonly text: string;
  readonly isWarning?: boolean;
}

export interface DialogOptions {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** Listed under the message. */
  readonly items?: readonly DialogItem[];
  readonly confirmLabel: string;
  /** Omit for a dialog that only informs. */
  readonly cancelLabel?: string;
  /** `overdue` also makes the confirm button destructive. */
  readonly tone?: 'accent' | 'near' | 'overdue';
}

/** `dismiss` is a tap outside the dialog or Android's Back button. */
export type DialogResult = 'confirm' | 'cancel' | 'dismiss';

export interface Overlays {
  openSheet(options: SheetOptions): void;
  /** Closes the sheet, unless it is already closing. Navigate, or open the next overlay, in `onClosed`. */
  closeSheet(onClosed?: () => void): void;
  /** Shows the dialog above the topmost screen, even when a modal covers the caller. */
  showDialog(options: DialogOptions): Promise<DialogResult>;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayHost ancestor');
  return overlays;
}
