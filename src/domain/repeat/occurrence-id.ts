/** The first task of a series has index 0, and its id is the series id. */

interface OccurrenceKey {
  readonly seriesId: string;
  readonly index: number;
}

const SEPARATOR = '~';
const OCCURRENCE_ID_PATTERN = /^(.+)~([1-9]\d{0,5})$/;

/** Every device derives the same id, so an occurrence is never more than one task. */
export function formatOccurrenceId({ seriesId, index }: OccurrenceKey): string {
  return index === 0 ? seriesId : `${seriesId}${SEPARATOR}${index}`;
}

export function parseOccurrenceId(taskId: string): OccurrenceKey {
  const match = taskId.includes(SEPARATOR) ? OCCURRENCE_ID_PATTERN.exec(taskId) : null;
  return { seriesId: match?.[1] ?? taskId, index: Number(match?.[2] ?? 0) };
}
