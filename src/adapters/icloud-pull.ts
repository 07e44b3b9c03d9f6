/** Decides which documents a pull reads, and summarizes them. */
import type { DocumentProblem, ParsedSyncDocument } from '@/domain/records/sync-document';
import type { RecordSet } from '@/domain/types';
import type { OwnDocument, PullResult } from '@/services/cloud-sync';

export interface ListedDocument {
  readonly name: string;
  readonly version: string;
  readonly isOwn: boolean;
  readonly isDownloaded: boolean;
}

export interface DocumentContent extends ParsedSyncDocument {
  readonly text: string;
}

/** The cursor is a JSON array of these: the outcome of the latest read of each document. */
interface CursorEntry {
  readonly name: string;
  readonly version: string;
  readonly problem: DocumentProblem | null;
}

/** Prefers `newer-version`, which the user can fix by updating the app. */
function getReportedProblem(entries: readonly CursorEntry[]): DocumentProblem | null {
  const problems = entries.map(({ problem }) => problem);
  if (problems.includes('newer-version')) return 'newer-version';
  return problems.includes('invalid') ? 'invalid' : null;
}

/** `readDocument` resolves to null when the read fails, which leaves the other documents usable. */
export async function pullDocuments(
  documents: readonly ListedDocument[],
  cursor: string | null,
  readDocument: (name: string) => Promise<DocumentContent | null>,
): Promise<PullResult> {
  const previousEntries: CursorEntry[] = cursor === null ? [] : JSON.parse(cursor);
  const entries: CursorEntry[] = [];
  const recordSets: RecordSet[] = [];
  let ownDocument: OwnDocument = { state: 'missing' };
  let hasReadFailure = false;

  for (const { name, version, isOwn, isDownloaded } of documents) {
    const previousEntry = previousEntries.find((entry) => entry.name === name);
    const hasChanged = previousEntry?.version !== version;
    const shouldRead = hasChanged && isDownloaded;
    const content = shouldRead ? await readDocument(name) : null;

    if (!content) {
      if (shouldRead) hasReadFailure = true;
      if (isOwn) ownDocument = { state: hasChanged ? 'unavailable' : 'unchanged' };
      if (previousEntry) entries.push(previousEntry);
      continue;
    }

    const { recordSet, problem, text } = content;
    recordSets.push(recordSet);
    if (isOwn && problem) {
      // Without a cursor entry, every pull returns the text until the document is replaced.
      ownDocument = { state: 'invalid', problem, text };
      continue;
    }
    if (isOwn) ownDocument = { state: 'valid', recordSet };
    entries.push({ name, version, problem });
  }

  return {
    cursor: JSON.stringify(entries),
    recordSets,
    ownDocument,
    remoteProblem: getReportedProblem(entries),
    hasReadFailure,
  };
}
