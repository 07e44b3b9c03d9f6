/** What follows from the documents that a pull returned. */
import type { DocumentProblem } from '@/domain/records/sync-document';
import { DAY_MS } from '@/domain/time/instant';
import type { RecordSet } from '@/domain/types';
import type { CloudDocument, DocumentContent } from '@/services/cloud-sync';

import { findMissingRecords, hasRecords } from './record-diff';

/** A document is retired by one that is at least this much newer. */
export const RETIREMENT_AGE_MS = 30 * DAY_MS;

export type ReadDocument = CloudDocument & { readonly content: DocumentContent };

/** Returns whether the content of `document` is that of its listed version. */
export function isRead(document: CloudDocument): document is ReadDocument {
  return document.content?.version === document.version;
}

export function listRecordSets(documents: readonly CloudDocument[]): RecordSet[] {
  return documents.flatMap(({ content }) => content?.recordSet ?? []);
}

/** Prefers `newer-version`, which the user can fix by updating the app. */
export function getDocumentProblem(documents: readonly CloudDocument[]): DocumentProblem | null {
  const problems = documents.map(({ content }) => content?.problem);
  if (problems.includes('newer-version')) return 'newer-version';
  return problems.includes('invalid') ? 'invalid' : null;
}

/** Returns the old documents of other devices of which this device has read every record. */
export function listRetirableDocuments(
  documents: readonly CloudDocument[],
  nowMs: number,
): ReadDocument[] {
  return documents
    .filter(isRead)
    .filter(({ isOwn, isTransferred, content }) => !isOwn && isTransferred && !content.problem)
    .filter(({ modifiedAtMs }) => nowMs - modifiedAtMs >= RETIREMENT_AGE_MS);
}

/** Returns whether `ownDocument` is at least 30 days newer than `document` and has all its records. */
export async function supersedesDocument(
  ownDocument: ReadDocument,
  document: ReadDocument,
  signal: AbortSignal,
): Promise<boolean> {
  if (ownDocument.modifiedAtMs - document.modifiedAtMs < RETIREMENT_AGE_MS) return false;
  const ownRecordSets = [ownDocument.content.recordSet];
  return !hasRecords(await findMissingRecords(document.content.recordSet, ownRecordSets, signal));
}
