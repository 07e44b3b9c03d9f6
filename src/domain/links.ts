/** Every screen that a link, a widget, a notification or another screen can open. */
const URL_PREFIX = 'dueline://';

export const ROUTE_TABLE = {
  timeline: { pathname: '/', paramNames: [] },
  focus: { pathname: '/focus', paramNames: ['taskId'] },
  settings: { pathname: '/settings', paramNames: [] },
  /** `sourceTaskId` opens an unsaved copy. With neither parameter, the editor starts a new task. */
  editor: { pathname: '/editor', paramNames: ['taskId', 'sourceTaskId'] },
  customReminder: { pathname: '/editor/reminder', paramNames: [] },
  timeZone: { pathname: '/editor/time-zone', paramNames: [] },
  import: { pathname: '/import', paramNames: [] },
  importTimeZone: { pathname: '/import/time-zone', paramNames: [] },
  importRow: { pathname: '/import/row', paramNames: [] },
  importRowTimeZone: { pathname: '/import/row-time-zone', paramNames: [] },
  deleted: { pathname: '/deleted', paramNames: [] },
  presets: { pathname: '/presets', paramNames: [] },
  presetForm: { pathname: '/presets/form', paramNames: ['presetId'] },
} as const satisfies Record<string, { pathname: string; paramNames: readonly string[] }>;

export type RouteName = keyof typeof ROUTE_TABLE;

export type RouteParams<Name extends RouteName> = {
  readonly [ParamName in (typeof ROUTE_TABLE)[Name]['paramNames'][number]]?: string;
};

/** Returns a path such as `/focus?taskId=report`. */
export function formatRoutePath<Name extends RouteName>(
  name: Name,
  params?: RouteParams<Name>,
): string {
  const query = Object.entries<string | undefined>(params ?? {})
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');
  return ROUTE_TABLE[name].pathname + (query === '' ? '' : `?${query}`);
}

/** Returns a URL that opens the route from outside the app, such as `dueline://editor`. */
export function formatAppUrl<Name extends RouteName>(
  name: Name,
  params?: RouteParams<Name>,
): string {
  return URL_PREFIX + formatRoutePath(name, params).slice(1);
}

/** Returns the path and query of a `dueline:` URL. Any other `url` is returned unchanged. */
export function getUrlPath(url: string): string {
  return url.replace(/^dueline:\/*/, '/');
}

/** Returns the route's own parameters from `rawParams`, with the first value of a repeated one. */
export function parseRouteParams<Name extends RouteName>(
  name: Name,
  rawParams: object | undefined,
): RouteParams<Name> {
  const paramNames: readonly string[] = ROUTE_TABLE[name].paramNames;
  const entries = Object.entries(rawParams ?? {})
    .map(([key, value]) => [key, Array.isArray(value) ? value[0] : value])
    .filter(([key, value]) => paramNames.includes(key) && typeof value === 'string');
  return Object.fromEntries(entries);
}
