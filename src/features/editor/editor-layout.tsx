import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { ModalStack } from '@/components/overlay/modal-stack';
import { useLayoutRouteParams } from '@/hooks/navigation';
import { useExitToTimeline } from '@/hooks/use-exit-to-timeline';
import { useRuntime } from '@/hooks/use-runtime';

import {
  createEditorStore,
  EditorStoreContext,
  selectHasChanges,
  useEditorState,
} from './editor-store';
import { followSavedTask } from './follow-saved-task';

export function EditorLayout(): ReactElement {
  return (
    <EditorStoreProvider>
      <ModalStack>
        <EditorDiscardGuard />
      </ModalStack>
    </EditorStoreProvider>
  );
}

function EditorStoreProvider({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const params = useLayoutRouteParams('editor');
  const [editorStore] = useState(() =>
    createEditorStore(params, runtime.store.getState(), runtime.device.getNowMs()),
  );
  useEffect(() => followSavedTask(editorStore, runtime), [editorStore, runtime]);

  return <EditorStoreContext value={editorStore}>{children}</EditorStoreContext>;
}

/** A new task can be started on any tab, and is shown on the Timeline once it is saved. */
function EditorDiscardGuard(): ReactElement {
  const hasChanges = useEditorState(selectHasChanges);
  const isFinished = useEditorState((state) => state.isFinished);
  const isAdded = useEditorState((state) => state.isFinished && state.taskId === null);
  useExitToTimeline(isAdded);

  return <DiscardGuard hasChanges={hasChanges && !isAdded} isFinished={isFinished && !isAdded} />;
}
