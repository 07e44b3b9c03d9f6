import { useState } from 'react';

import { waitForPaint } from '@/hooks/wait-for-paint';

interface BusyState {
  readonly isBusy: boolean;
  /** Runs `command` unless another is running. `command` must handle its own errors. */
  readonly runCommand: (command: () => Promise<void>) => Promise<void>;
}

/** Runs one command at a time, because the system rejects a second picker or share sheet. */
export function useBusyState(): BusyState {
  const [isBusy, setIsBusy] = useState(false);

  async function runCommand(command: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    // A large backup blocks the JavaScript thread, so the busy state is painted first.
    await waitForPaint();
    await command();
    setIsBusy(false);
  }

  return { isBusy, runCommand };
}
