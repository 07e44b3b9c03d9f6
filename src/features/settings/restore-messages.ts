import type { DialogItem, DialogOptions } from '@/components/overlay/overlay-context';
import type { IconName } from '@/components/ui/icon';
import type { BackupError, ValidBackup } from '@/domain/records/backup';
import { compareValues } from '@/domain/records/compare-values';
import type { RestoreCounts, RestorePlan } from '@/domain/records/restore-plan';
import { formatCount } from '@/domain/text/number-format';

export type RestoreError = BackupError | 'too-large' | 'unreadable' | 'all-damaged' | 'unexpected';

const ERROR_MESSAGES: Readonly<Record<RestoreError, string>> = {
  'too-large':
    'It is a large file that isn’t a Dueline backup. Look for one named dueline-backup that ends in .json.',
  unreadable:
    'It couldn’t be opened as text. Check that it is the backup and has finished downloading.',
  empty: 'It is empty.',
  'not-json': 'It isn’t a Dueline backup. Look for a file named dueline-backup that ends in .json.',
  'leading-text': 'It holds a Dueline backup, but starts with other text. Use the original file.',
  corrupt: 'It is a Dueline backup, but it is cut short or damaged.',
  'all-damaged': 'It is a Dueline backup, but every task in it is damaged.',
  'not-backup': 'It is a JSON file, but not a Dueline backup.',
  'newer-version': 'It was made by a newer version of Dueline. Update the app, then try again.',
  unexpected: 'Something went wrong in Dueline while reading it.',
};

/** Returns no item when `count` is 0. `formatSentence` receives text such as "3 tasks". */
function describeCount(
  icon: IconName,
  count: number,
  noun: string,
  formatSentence: (countText: string) => string,
): DialogItem[] {
  return count > 0 ? [{ icon, text: formatSentence(formatCount(count, noun)) }] : [];
}

function describeRecordChanges(counts: RestoreCounts, noun: 'task' | 'preset'): DialogItem[] {
  const { addedCount, undeletedCount, updatedCount } = counts;
  return [
    ...describeCount('add', addedCount, noun, (records) => `${records} will be added.`),
    ...describeCount(
      'undo',
      undeletedCount,
      `deleted ${noun}`,
      (records) => `${records} will be brought back.`,
    ),
    ...describeCount('past', updatedCount, noun, (records) => `${records} will be updated.`),
  ];
}

function describeChanges({ tasks, presets, conflictedTaskCount }: RestorePlan): DialogItem[] {
  return [
    ...describeRecordChanges(tasks, 'task'),
    ...describeCount(
      'conflict',
      conflictedTaskCount,
      'task',
      (records) => `Notes or details differ in ${records}, so both versions will be kept.`,
    ),
    ...describeRecordChanges(presets, 'preset'),
  ];
}

function describeProblems(backup: ValidBackup): DialogItem[] {
  const formatDamage = (records: string): string => `${records} can’t be restored.`;
  return [
    ...describeCount('warning', backup.invalidTaskCount, 'damaged task', formatDamage),
    ...describeCount('warning', backup.invalidPresetCount, 'damaged preset', formatDamage),
    ...describeCount(
      'duplicate',
      backup.duplicateIdCount,
      'duplicate',
      (records) => `The file has ${records}. Items that share an ID count as one.`,
    ),
  ].map((item) => ({ ...item, isWarning: true }));
}

export function hasDamagedRecords(backup: ValidBackup): boolean {
  return backup.invalidTaskCount + backup.invalidPresetCount > 0;
}

export function hasChanges(plan: RestorePlan): boolean {
  return describeChanges(plan).length > 0;
}

/** Returns whether the summary would list the same changes for both plans. */
export function hasSameChanges(plan: RestorePlan, otherPlan: RestorePlan): boolean {
  return compareValues(describeChanges(plan), describeChanges(otherPlan)) === 0;
}

export function createErrorDialog(error: RestoreError): DialogOptions {
  return {
    icon: 'invalidFile',
    tone: 'near',
    title: 'Can’t restore this file',
    message: `${ERROR_MESSAGES[error]} Nothing was changed.`,
    confirmLabel: 'OK',
  };
}

/** `backupDate` is formatted, such as "Tue 12 Jan". */
export function createNoChangeDialog(backup: ValidBackup, backupDate: string): DialogOptions {
  const isDamaged = hasDamagedRecords(backup);
  if (backup.invalidTaskCount > 0 && backup.recordSet.tasks.every(({ deleted }) => deleted))
    return createErrorDialog('all-damaged');

  const summary = isDamaged
    ? `Everything readable in the backup from ${backupDate} is already here.`
    : `Everything in the backup from ${backupDate} is already here.`;
  return {
    icon: isDamaged ? 'warning' : 'done',
    tone: isDamaged ? 'near' : 'accent',
    title: 'Nothing to restore',
    message: summary,
    items: describeProblems(backup),
    confirmLabel: 'OK',
  };
}

export function createSummaryDialog(
  backup: ValidBackup,
  backupDate: string,
  plan: RestorePlan,
): DialogOptions {
  const isDamaged = hasDamagedRecords(backup);
  return {
    icon: isDamaged ? 'warning' : 'restore',
    tone: isDamaged ? 'near' : 'accent',
    title: 'Restore this backup?',
    message: `It was made on ${backupDate}. Nothing will be deleted.`,
    items: [...describeChanges(plan), ...describeProblems(backup)],
    cancelLabel: 'Cancel',
    confirmLabel: 'Restore',
  };
}
