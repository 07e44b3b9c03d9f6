import { router, useLocalSearchParams, useNavigation, useRoute } from 'expo-router';

import {
  formatRoutePath,
  getUrlPath,
  parseRouteParams,
  ROUTE_TABLE,
  type RouteName,
  type RouteParams,
} from '@/domain/links';
import type { Unsubscribe } from '@/services/device';

export type EditorParams = RouteParams<'editor'>;

const TAB_ROUTE_NAMES: readonly RouteName[] = ['timeline', 'focus', 'settings'];

const linkListeners = new Set<() => void>();

/** Calls `listener` just before a link is followed or a tab is opened, even the current tab. */
export function subscribeToLinks(listener: () => void): Unsubscribe {
  linkListeners.add(listener);
  return () => linkListeners.delete(listener);
}

function notifyLinkListeners(): void {
  linkListeners.forEach((listener) => listener());
}

/** Closes any modal on the way to `path`, which lets a form ask before it discards changes. */
function dismissToPath(path: string): void {
  notifyLinkListeners();
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function openRoute<Name extends RouteName>(name: Name, params?: RouteParams<Name>): void {
  const path = formatRoutePath(name, params);
  if (TAB_ROUTE_NAMES.includes(name)) dismissToPath(path);
  else router.navigate(path);
}

export function openEditor(params?: EditorParams): void {
  openRoute('editor', params);
}

export function openFocus(taskId: string): void {
  openRoute('focus', { taskId });
}

/** Returns the parameters of the screen that calls it. */
export function useRouteParams<Name extends RouteName>(name: Name): RouteParams<Name> {
  return parseRouteParams(name, useLocalSearchParams());
}

/**
 * Returns a stack's parameters to its layout. At launch only the stack's first screen receives a
 * link's query, and on Android the router's global parameters are still empty.
 */
export function useLayoutRouteParams<Name extends RouteName>(name: Name): RouteParams<Name> {
  const { key, params } = useRoute();
  const layoutRoute = useNavigation()
    .getState()
    ?.routes.find((route) => route.key === key);
  return parseRouteParams(name, { ...params, ...layoutRoute?.state?.routes[0]?.params });
}

/**
 * Receives each link before the router does. The router would close an open modal without asking
 * its form, so in that case the link is followed here and null is returned.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (link.initial) return link.path;
  const path = getUrlPath(link.path);
  if (router.canDismiss() && !path.startsWith(ROUTE_TABLE.editor.pathname)) {
    dismissToPath(path);
    return null;
  }
  notifyLinkListeners();
  return link.path;
}
