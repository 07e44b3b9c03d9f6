/** The file that exports recovery copies. It holds their raw text, so it cannot be restored. */
import { formatInstant } from '../time/instant';

export function serializeRecoveryFile(
  copies: readonly (readonly [source: string, text: string])[],
  nowMs: number,
): string {
  const content = {
    format: 'dueline-recovery',
    exportedAt: formatInstant(nowMs),
    copies: copies.map(([source, text]) => ({ source, text })),
  };
  return JSON.stringify(content, null, 2);
}

/** `today` is the date in the device's zone, such as "2027-01-12". */
export function getRecoveryFileName(today: string): string {
  return `dueline-recovery-${today}.json`;
}
