/**
 * Splits iCalendar text into components. ical.js reads one line at a time, because it rejects a
 * whole file for one malformed line, and real exports have such lines.
 */
import ICAL from 'ical.js';

export interface CalendarProperty {
  readonly parameters: Readonly<Record<string, unknown>>;
  /** The values in jCal form (RFC 7265). There are none when the line is malformed. */
  readonly values: readonly unknown[];
}

/** All names are in upper case. */
export interface CalendarComponent {
  readonly name: string;
  readonly linesByName: Map<string, string[]>;
  /** A line is parsed when it is first read, so a file over the deadline limit is refused early. */
  readonly propertiesByName: Map<string, CalendarProperty[]>;
  readonly children: CalendarComponent[];
}

const TEXT_PROPERTY_NAMES = new Set(['UID', 'SUMMARY', 'DESCRIPTION', 'URL', 'STATUS', 'TZID']);
const TYPED_PROPERTY_NAMES = new Set([
  ...['DTSTART', 'DUE', 'DURATION', 'COMPLETED', 'SEQUENCE', 'METHOD'],
  ...['RRULE', 'RDATE', 'EXRULE', 'EXDATE', 'RECURRENCE-ID', 'TZOFFSETFROM', 'TZOFFSETTO'],
]);

const NAME_PATTERN = /^[A-Za-z-]{1,20}(?=[;:])/;
/** Matches a line's name and parameters, up to the colon before its value. */
const LINE_HEAD_PATTERN = /^(?:"[^"]*"|[^":])*:/;
const MAX_LINE_HEAD_LENGTH = 1000;
/** Some exporters omit the quotes around a zone name such as "(UTC+01:00) Berlin". */
const UNQUOTED_ZONE_PATTERN = /^([A-Z-]+;TZID=)(\((?:UTC|GMT)[+-]\d\d:\d\d\)[^":]*):/;
/** ical.js rescans a line for each of its parameters, which takes quadratic time. */
const MAX_SEMICOLON_COUNT = 32;
const MALFORMED_PROPERTY: CalendarProperty = { parameters: {}, values: [] };

function parseProperty(line: string): CalendarProperty {
  try {
    const [, parameters, , ...values] = ICAL.parse.property(line);
    return { parameters, values };
  } catch {
    return MALFORMED_PROPERTY;
  }
}

/** Ignores the parameters, none of which the app uses for text. */
function parseTextProperty(name: string, line: string): CalendarProperty {
  const head = LINE_HEAD_PATTERN.exec(line.slice(0, MAX_LINE_HEAD_LENGTH))?.[0];
  return head ? parseProperty(`${name}:${line.slice(head.length)}`) : MALFORMED_PROPERTY;
}

function parseTypedProperty(line: string): CalendarProperty {
  if (line.split(';', MAX_SEMICOLON_COUNT + 1).length > MAX_SEMICOLON_COUNT)
    return MALFORMED_PROPERTY;
  return parseProperty(line.trimEnd().replace(UNQUOTED_ZONE_PATTERN, '$1"$2":'));
}

function addLine({ linesByName }: CalendarComponent, name: string, line: string): void {
  if (!TEXT_PROPERTY_NAMES.has(name) && !TYPED_PROPERTY_NAMES.has(name)) return;
  // Some exporters write every property, with no value for those that do not apply.
  if (line.trimEnd().length === `${name}:`.length) return;
  const lines = linesByName.get(name) ?? [];
  lines.push(line);
  linesByName.set(name, lines);
}

function createComponent(name: string): CalendarComponent {
  return {
    name: name.trim().toUpperCase(),
    linesByName: new Map(),
    propertiesByName: new Map(),
    children: [],
  };
}

function unfoldLines(text: string): string[] {
  return text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n');
}

/** Returns the top-level components of `text`, or null when one of them never ends. */
export function parseComponents(text: string): CalendarComponent[] | null {
  const rootComponents: CalendarComponent[] = [];
  const openComponents: CalendarComponent[] = [];

  for (const line of unfoldLines(text)) {
    const name = NAME_PATTERN.exec(line)?.[0].toUpperCase();
    const parent = openComponents.at(-1);
    if (name === 'BEGIN') {
      const component = createComponent(line.slice('BEGIN:'.length));
      (parent?.children ?? rootComponents).push(component);
      openComponents.push(component);
    } else if (name === 'END') {
      openComponents.pop();
    } else if (name && parent) {
      addLine(parent, name, line);
    }
  }
  return openComponents.length === 0 ? rootComponents : null;
}

export function listProperties(component: CalendarComponent, name: string): CalendarProperty[] {
  const lines = component.linesByName.get(name);
  if (!lines) return [];
  const properties =
    component.propertiesByName.get(name) ??
    lines.map((line) =>
      TEXT_PROPERTY_NAMES.has(name) ? parseTextProperty(name, line) : parseTypedProperty(line),
    );
  component.propertiesByName.set(name, properties);
  return properties;
}

export function getFirstValue(component: CalendarComponent, name: string): unknown {
  return listProperties(component, name)[0]?.values[0];
}

/** Returns the trimmed text of a property, or an empty string when `component` lacks it. */
export function getText(component: CalendarComponent, name: string): string {
  const value = getFirstValue(component, name);
  return typeof value === 'string' ? value.trim() : '';
}
