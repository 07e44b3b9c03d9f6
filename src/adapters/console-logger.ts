import type { Logger } from '@/services/logger';

export const consoleLogger: Logger = {
  logError(message, cause) {
    console.error(message, cause);
  },
};
