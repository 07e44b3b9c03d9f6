/** Reports caught errors to a developer. */
export interface Logger {
  /** `message` names the operation that failed. It must not contain any text of a task. */
  logError(message: string, cause: unknown): void;
}
