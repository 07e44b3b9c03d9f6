/** Reads the documents that changed since the previous pull. */
import { createLineIndex, type LineIndex, parseSyncDocument } from '@/domain/records/sync-document';
import {
  type CloudDocument,
  CloudError,
  type DocumentContent,
  type PullRequest,
  type PullResult,
} from '@/services/cloud-sync';

import type { ICloudStorage } from '../../modules/icloud-sync';

export interface ListedDocument extends Omit<CloudDocument, 'content'> {
  readonly hasLocalCopy: boolean;
}

export async function pullDocuments(
  client: ICloudStorage,
  listedDocuments: readonly ListedDocument[],
  { previousDocuments, localRecordSet }: PullRequest,
  signal: AbortSignal,
): Promise<PullResult> {
  let lineIndex: LineIndex | undefined;

  async function readContent(document: Omit<CloudDocument, 'content'>): Promise<DocumentContent> {
    const text = await client.readFile(document.name);
    lineIndex ??= await createLineIndex(
      [...previousDocuments.flatMap(({ content }) => content?.recordSet ?? []), localRecordSet],
      signal,
    );
    const { recordSet, problem } = await parseSyncDocument(text, signal, lineIndex);
    const invalidText = document.isOwn && problem ? text : null;
    return { version: document.version, recordSet, problem, invalidText };
  }

  const documents: CloudDocument[] = [];
  const readErrors: CloudError[] = [];
  for (const { hasLocalCopy, ...document } of listedDocuments) {
    let content = previousDocuments.find(({ name }) => name === document.name)?.content ?? null;
    try {
      if (hasLocalCopy && content?.version !== document.version) {
        content = await readContent(document);
      }
    } catch (error) {
      if (!(error instanceof CloudError)) throw error;
      readErrors.push(error);
    }
    documents.push({ ...document, content });
  }
  return { documents, readErrors };
}
