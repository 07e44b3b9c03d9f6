import { useGlobalSearchParams } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { ModalStack } from '@/components/overlay/modal-stack';
import { useDiscardGuard } from '@/components/overlay/use-discard-guard';
import type { EditorParams } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';

import {
  createEditorStore,
  EditorStoreContext,
  selectHasChanges,
  useEditorState,
} from './editor-store';

export function EditorLayout(): ReactElement {
  return (
    <EditorStoreProvider>
      <ModalStack>
        <DiscardGuard />
      </ModalStack>
    </EditorStoreProvider>
  );
}

function EditorStoreProvider({ children }: PropsWithChildren): ReactElement {
  const { store, device } = useRuntime();
  // At launch, only the leaf route receives a link's query.
  const params = useGlobalSearchParams<EditorParams>();
  const [editorStore] = useState(() =>
    createEditorStore(params, store.getState(), device.getNowMs()),
  );

  return <EditorStoreContext value={editorStore}>{children}</EditorStoreContext>;
}

/** A component, because the guard's dialog needs the stack's overlay host above it. */
function DiscardGuard(): null {
  useDiscardGuard({
    hasChanges: useEditorState(selectHasChanges),
    isFinished: useEditorState((state) => state.isFinished),
  });
  return null;
}
