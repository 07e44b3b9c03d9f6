import type { BackupError } from '@/domain/records/backup';
import type { RestoreCounts, RestorePlan } from '@/domain/records/restore-plan';
import { formatCount } from '@/domain/text/number-format';

export type RestoreError = BackupError | 'too-large' | 'unreadable';

export const RESTORE_ERROR_MESSAGES: Readonly<Record<RestoreError, string>> = {
  'too-large': 'It is over 50 MB, which is too large to be a Dueline backup.',
  unreadable:
    'It couldn’t be opened as text. Check that it is the backup and has finished downloading.',
  empty: 'It is empty.',
  'not-json': 'It isn’t a Dueline backup. Look for a file named dueline-backup that ends in .json.',
  corrupt: 'It is a Dueline backup, but it is cut short or damaged.',
  'not-backup': 'It is a JSON file, but not a Dueline backup.',
  'newer-version': 'It was made by a newer version of Dueline. Update the app, then try again.',
};

/** Returns "add 3 tasks, bring back 1 deleted task and update 2 presets", or null for no change. */
export function describeRestorePlan({ tasks, presets }: RestorePlan): string | null {
  const listClauses = (counts: RestoreCounts, noun: string): (string | false)[] => [
    counts.addedCount > 0 && `add ${formatCount(counts.addedCount, noun)}`,
    counts.undeletedCount > 0 &&
      `bring back ${formatCount(counts.undeletedCount, `deleted ${noun}`)}`,
    counts.updatedCount > 0 && `update ${formatCount(counts.updatedCount, noun)}`,
  ];
  const clauses = [...listClauses(tasks, 'task'), ...listClauses(presets, 'preset')].filter(
    Boolean,
  );
  const lastClause = clauses.pop();
  if (!lastClause) return null;
  return clauses.length > 0 ? `${clauses.join(', ')} and ${lastClause}` : lastClause;
}

/** Returns a sentence with a leading space, or nothing when every record is valid. */
export function describeInvalidRecords(invalidRecordCount: number): string {
  return invalidRecordCount > 0
    ? ` ${formatCount(invalidRecordCount, 'damaged item')} can’t be restored.`
    : '';
}
