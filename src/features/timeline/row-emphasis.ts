import { MAX_SCALE_MS } from '@/domain/tasks/bar-scale';

/** `next` is the first task that is not overdue, and `distant` is any other beyond 30 days. */
export type RowEmphasis = 'next' | 'normal' | 'distant';

export function getRowEmphasis(remainingMs: number, isNext: boolean): RowEmphasis {
  if (isNext) return 'next';
  return remainingMs > MAX_SCALE_MS ? 'distant' : 'normal';
}
