import { compareStrings } from '../text/strings';

/** Returns JSON with sorted object keys, so equal values give equal strings. */
function serializeCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) => {
    if (child === null || typeof child !== 'object' || Array.isArray(child)) return child;
    return Object.fromEntries(
      Object.entries(child).sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey)),
    );
  });
}

/** Orders JSON values in the same way on every device. Equal values give 0. */
export function compareValues(left: unknown, right: unknown): number {
  // Nearly every call compares a value with its copy, which needs no key sorting.
  if (left === right || JSON.stringify(left) === JSON.stringify(right)) return 0;
  return compareStrings(serializeCanonically(left), serializeCanonically(right));
}
