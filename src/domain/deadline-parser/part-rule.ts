import type { Part } from './phrase';
import type { ScanText, Span } from './scan-text';

/** Finds one form of part. A pattern has no unbounded repetition, so a scan takes linear time. */
export interface PartRule {
  readonly pattern: RegExp;
  /** Returns the parts that a match stands for, or none when its values are out of range. */
  readonly readParts: (
    groups: readonly (string | undefined)[],
    span: Span,
    scan: ScanText,
  ) => readonly Part[];
}

/** `source` matches `ScanText.text`, and `readParts` receives its capturing groups. */
export function createRule(source: string, readParts: PartRule['readParts']): PartRule {
  return { pattern: new RegExp(source, 'g'), readParts };
}
