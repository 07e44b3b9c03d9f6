/** Returns a non-negative integer with thousands separators: "5,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 task" or "5,000 tasks" for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
