import { router } from 'expo-router';

/** With neither parameter, the editor starts a new task. */
export type EditorParams = {
  readonly taskId?: string;
  /** The task of which to open an unsaved copy. */
  readonly sourceTaskId?: string;
};

export function openEditor(params: EditorParams = {}): void {
  router.navigate({ pathname: '/editor', params });
}

/** Takes the same route as the link `dueline://focus?taskId=…`, closing any modal. */
export function openFocus(taskId: string): void {
  if (router.canDismiss()) router.dismissTo({ pathname: '/focus', params: { taskId } });
  else router.navigate({ pathname: '/focus', params: { taskId } });
}
