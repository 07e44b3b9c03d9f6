/** Builds iCalendar text. A component is given as its lines. */

export const CENTRAL_EUROPE_OBSERVANCES = [
  'BEGIN:STANDARD',
  'DTSTART:16010101T030000',
  'TZOFFSETFROM:+0200',
  'TZOFFSETTO:+0100',
  'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
  'END:STANDARD',
  'BEGIN:DAYLIGHT',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:+0100',
  'TZOFFSETTO:+0200',
  'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
  'END:DAYLIGHT',
];

function createComponent(name: string, lines: readonly string[]): string {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function createEvent(...lines: string[]): string {
  return createComponent('VEVENT', lines);
}

export function createTodo(...lines: string[]): string {
  return createComponent('VTODO', lines);
}

export function createZoneDefinition(zoneName: string, observanceLines: readonly string[]): string {
  return createComponent('VTIMEZONE', [`TZID:${zoneName}`, ...observanceLines]);
}

export function createCalendar(...components: string[]): string {
  return `${createComponent('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Test//EN', ...components])}\r\n`;
}

/** Returns a calendar with one event for each title, which is also its UID, at that UTC time. */
export function createCourseCalendar(startsByTitle: Readonly<Record<string, string>>): string {
  return createCalendar(
    ...Object.entries(startsByTitle).map(([title, start]) =>
      createEvent(`UID:${title}`, `SUMMARY:${title}`, `DTSTART:${start}`),
    ),
  );
}

/** Returns a calendar of `eventCount` events, one a day from 13 January 2027. */
export function createLargeCalendar(eventCount: number): string {
  const entries = Array.from({ length: eventCount }, (_, index) => [
    `Reading ${index + 1}`,
    new Date(Date.UTC(2027, 0, 13 + index, 22)).toISOString().replace(/[-:]|\.000/g, ''),
  ]);
  return createCourseCalendar(Object.fromEntries(entries));
}
