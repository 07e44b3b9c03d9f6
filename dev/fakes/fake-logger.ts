import type { Logger } from '@/services/logger';

export class FakeLogger implements Logger {
  readonly errors: { readonly message: string; readonly cause: unknown }[] = [];

  logError(message: string, cause: unknown): void {
    this.errors.push({ message, cause });
  }
}
