import type { DialogOptions } from '@/components/overlay/overlay-context';
import type { BackupError, ValidBackup } from '@/domain/records/backup';
import type { RestorePlan } from '@/domain/records/restore-plan';
import { formatCount } from '@/domain/text/number-format';

export type RestoreError = BackupError | 'too-large' | 'unreadable' | 'all-damaged' | 'unexpected';

const ERROR_MESSAGES: Readonly<Record<RestoreError, string>> = {
  'too-large':
    'It is a large file that isn’t a Dueline backup. Look for one named dueline-backup that ends in .json.',
  unreadable:
    'It couldn’t be opened as text. Check that it is the backup and has finished downloading.',
  empty: 'It is empty.',
  'not-json': 'It isn’t a Dueline backup. Look for a file named dueline-backup that ends in .json.',
  corrupt: 'It is a Dueline backup, but it is cut short or damaged.',
  'all-damaged': 'It is a Dueline backup, but every task in it is damaged.',
  'not-backup': 'It is a JSON file, but not a Dueline backup.',
  'newer-version': 'It was made by a newer version of Dueline. Update the app, then try again.',
  unexpected: 'Something went wrong in Dueline while reading it.',
};

/** A sentence about `count` of `noun`. `format` receives the two together, such as "3 tasks". */
type CountedSentence = readonly [count: number, noun: string, format: (items: string) => string];

function listSentences(sentences: readonly CountedSentence[]): string[] {
  return sentences
    .filter(([count]) => count > 0)
    .map(([count, noun, format]) => format(formatCount(count, noun)));
}

function describeChanges({ tasks, presets, conflictedTaskCount }: RestorePlan): string[] {
  return listSentences([
    [tasks.addedCount, 'task', (items) => `${items} will be added.`],
    [tasks.undeletedCount, 'deleted task', (items) => `${items} will be brought back.`],
    [tasks.updatedCount, 'task', (items) => `${items} will be updated.`],
    [
      conflictedTaskCount,
      'task',
      (items) => `Notes or details differ in ${items}, so both versions will be kept.`,
    ],
    [presets.addedCount, 'preset', (items) => `${items} will be added.`],
    [presets.undeletedCount, 'deleted preset', (items) => `${items} will be brought back.`],
    [presets.updatedCount, 'preset', (items) => `${items} will be updated.`],
  ]);
}

function describeProblems(backup: ValidBackup): string[] {
  return listSentences([
    [backup.invalidTaskCount, 'damaged task', (items) => `${items} can’t be restored.`],
    [backup.invalidPresetCount, 'damaged preset', (items) => `${items} can’t be restored.`],
    [
      backup.duplicateIdCount,
      'duplicate',
      (items) => `The file has ${items}. Items that share an ID count as one.`,
    ],
  ]);
}

export function hasDamagedRecords(backup: ValidBackup): boolean {
  return backup.invalidTaskCount + backup.invalidPresetCount > 0;
}

export function hasChanges(plan: RestorePlan): boolean {
  return describeChanges(plan).length > 0;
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
  if (backup.invalidTaskCount > 0 && backup.recordSet.tasks.length === 0)
    return createErrorDialog('all-damaged');

  const summary = isDamaged
    ? `Everything readable in the backup from ${backupDate} is already here.`
    : `Everything in the backup from ${backupDate} is already here.`;
  return {
    icon: isDamaged ? 'warning' : 'done',
    tone: isDamaged ? 'near' : 'accent',
    title: 'Nothing to restore',
    message: [summary, ...describeProblems(backup)].join('\n'),
    confirmLabel: 'OK',
  };
}

/** Lists what `plan` does, one sentence a line. */
export function createSummaryDialog(
  backup: ValidBackup,
  backupDate: string,
  plan: RestorePlan,
): DialogOptions {
  const isDamaged = hasDamagedRecords(backup);
  const sentences = [
    `It was made on ${backupDate}.`,
    ...describeChanges(plan),
    ...describeProblems(backup),
    'Nothing will be deleted.',
  ];
  return {
    icon: isDamaged ? 'warning' : 'restore',
    tone: isDamaged ? 'near' : 'accent',
    title: 'Restore this backup?',
    message: sentences.join('\n'),
    cancelLabel: 'Cancel',
    confirmLabel: 'Restore',
  };
}
