import type { DevFiles } from './dev-files';

export class MemoryFiles implements DevFiles {
  private readonly textsByPath = new Map<string, string>();

  async readFile(path: string): Promise<string | null> {
    return this.textsByPath.get(path) ?? null;
  }

  async writeFile(path: string, text: string): Promise<void> {
    this.textsByPath.set(path, text);
  }

  async deleteFile(path: string): Promise<void> {
    this.textsByPath.delete(path);
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.textsByPath.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));
  }
}
