import type { DevFiles } from './dev-files';

/** Files on the development server. See dev/server/files-handler.js. */
export class HttpFiles implements DevFiles {
  private readonly serverOrigin: string;

  constructor(serverOrigin: string) {
    this.serverOrigin = serverOrigin;
  }

  readFile(path: string): Promise<string | null> {
    return this.sendRequest('file', path);
  }

  async writeFile(path: string, text: string): Promise<void> {
    await this.sendRequest('file', path, { method: 'PUT', body: text });
  }

  async deleteFile(path: string): Promise<void> {
    await this.sendRequest('file', path, { method: 'DELETE' });
  }

  listFiles(directory: string): Promise<string[]> {
    return this.sendRequest('directory', directory);
  }

  private async sendRequest<T>(resource: string, path: string, init?: RequestInit): Promise<T> {
    const url = `${this.serverOrigin}/dev-files/${resource}?path=${encodeURIComponent(path)}`;
    const response = await fetch(url, init);
    if (!response.ok) throw new Error(`Request for path "${path}" returned ${response.status}`);
    return response.json();
  }
}
