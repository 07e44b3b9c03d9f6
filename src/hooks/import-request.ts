/** Hands text or a file to the review screen, because neither fits in a route's query. */
import { Keyboard } from 'react-native';

import type { PickResult } from '@/services/file-transfer';

import { openRoute } from './navigation';

export type ImportSource =
  | { readonly kind: 'list'; readonly text: string }
  | { readonly kind: 'calendar'; readonly file: Exclude<PickResult, { status: 'canceled' }> };

let pendingSource: ImportSource | null = null;

/** Opens the review screen above the current screen, to which Cancel returns. */
export function openReview(source: ImportSource): void {
  pendingSource = source;
  Keyboard.dismiss();
  openRoute('import');
}

/** Returns null when the review screen was opened by a link. */
export function getPendingSource(): ImportSource | null {
  return pendingSource;
}

export function clearPendingSource(): void {
  pendingSource = null;
}
