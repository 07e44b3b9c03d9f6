import type { DocumentProblem } from '@/domain/records/sync-document';
import { describeLargestUnit, getRemainingMs } from '@/domain/time/countdown';
import type { SyncStatus } from '@/sync/sync-engine';

interface StatusText {
  readonly label: string;
  /** When given, it is shown in a notice with a Retry button. */
  readonly retryMessage?: string;
}

const STATUS_TEXTS: Readonly<Record<SyncStatus, StatusText>> = {
  unsupported: {
    label: 'iCloud is for iPhone and iPad. To keep your tasks safe, use Export backup below.',
  },
  off: { label: 'Off. Tasks stay on this device.' },
  syncing: { label: 'Syncing…' },
  synced: { label: 'Up to date' },
  'signed-out': {
    label: 'Not signed in to iCloud',
    retryMessage:
      'Sign in to iCloud and turn on iCloud Drive in the Settings app. Your tasks are safe on this device.',
  },
  full: {
    label: 'iCloud storage is full',
    retryMessage:
      'Free up iCloud storage so your changes can reach your other devices. They are safe on this one.',
  },
  unreachable: {
    label: 'Can’t reach iCloud',
    retryMessage: 'Your changes are safe on this device, and will sync when iCloud is back.',
  },
  'internal-error': {
    label: 'Couldn’t finish syncing',
    retryMessage:
      'Dueline ran into a problem while syncing, and will keep trying. Your changes are safe on this device.',
  },
  'account-changed': { label: 'Paused' },
};

/** Replaces each text above that says that the device holds the user's changes. */
const UNSAVED_STATUS_TEXTS: Readonly<Partial<Record<SyncStatus, Partial<StatusText>>>> = {
  off: { label: 'Off' },
  'signed-out': {
    retryMessage: 'Sign in to iCloud and turn on iCloud Drive in the Settings app.',
  },
  full: { retryMessage: 'Free up iCloud storage so your changes can be kept there.' },
  unreachable: {
    retryMessage: 'Your changes can sync only if iCloud is back before Dueline closes.',
  },
  'internal-error': {
    retryMessage: 'Dueline ran into a problem while syncing, and will keep trying.',
  },
};

export const DOCUMENT_PROBLEM_MESSAGES: Readonly<Record<DocumentProblem, string>> = {
  invalid: 'Some data in iCloud couldn’t be read and was skipped. Nothing here was lost.',
  'newer-version':
    'Another device has a newer version of Dueline. Update this one to get its changes.',
};

export function getStatusText(status: SyncStatus, hasUnsavedChanges: boolean): StatusText {
  return { ...STATUS_TEXTS[status], ...(hasUnsavedChanges && UNSAVED_STATUS_TEXTS[status]) };
}

export function formatLastSync(lastSyncAt: string, nowMs: number): string {
  const elapsedMs = -getRemainingMs(lastSyncAt, nowMs);
  return elapsedMs > 0
    ? `Last synced ${describeLargestUnit(elapsedMs)} ago`
    : 'Last synced just now';
}
