/** Hands text or a file to the review screen, because neither fits in a route's query. */
import { Keyboard } from 'react-native';

import type { PickResult } from '@/services/file-transfer';

import { openRoute } from './navigation';

export type ImportSource =
  | { readonly kind: 'list'; readonly text: string }
  | { readonly kind: 'calendar'; readonly file: Exclude<PickResult, { status: 'canceled' }> };

export interface ImportRequest {
  readonly source: ImportSource;
}

let pendingRequest: ImportRequest | null = null;

/** Opens the review screen above the current screen, to which Cancel returns. */
export function openReview(request: ImportRequest): void {
  pendingRequest = request;
  Keyboard.dismiss();
  openRoute('import');
}

/** Returns null when the review screen was opened by a link. */
export function getImportRequest(): ImportRequest | null {
  return pendingRequest;
}

export function clearImportRequest(): void {
  pendingRequest = null;
}
