import type { AppState } from './app-state';

/** True while a change that the user made would be lost if the app closed. */
export function selectHasUnsavedChanges(state: Pick<AppState, 'unsavedChangeCount'>): boolean {
  return state.unsavedChangeCount > 0;
}
