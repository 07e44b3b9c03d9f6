import { serializeDocument } from '@/domain/records/documents';
import { parseWidgetPayload, type WidgetPayload } from '@/domain/widgets/widget-snapshot';
import type { WidgetHost } from '@/services/widget-host';

import type { DevFiles } from './dev-files';

/** Writes each payload to the JSON file at `path`, in place of the widgets' shared container. */
export class FileWidgetHost implements WidgetHost {
  private readonly files: DevFiles;
  private readonly path: string;

  constructor(files: DevFiles, path: string) {
    this.files = files;
    this.path = path;
  }

  publishSnapshot(payload: WidgetPayload): Promise<void> {
    return this.files.writeFile(this.path, serializeDocument(payload));
  }

  /** Resolves to the latest payload, or to null before the first. */
  async readPayload(): Promise<WidgetPayload | null> {
    const text = await this.files.readFile(this.path);
    return text === null ? null : parseWidgetPayload(text);
  }
}
