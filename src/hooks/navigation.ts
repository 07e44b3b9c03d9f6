import { type Href, router } from 'expo-router';

/** With neither parameter, the editor starts a new task. */
export type EditorParams = {
  readonly taskId?: string;
  /** The task of which to open an unsaved copy. */
  readonly sourceTaskId?: string;
};

export function openEditor(params: EditorParams = {}): void {
  router.navigate({ pathname: '/editor', params });
}

/** Closes any modal on the way, which lets a form ask before it discards changes. */
function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openFocus(taskId: string): void {
  openTab({ pathname: '/focus', params: { taskId } });
}

/**
 * Receives each link before the router does. The router would close an open modal without asking
 * its form, so in that case the link is followed here and null is returned.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (link.initial || !router.canDismiss()) return link.path;
  const href = link.path.replace(/^dueline:\/*/, '/');
  if (href.startsWith('/editor')) return link.path;
  openTab(href);
  return null;
}
