import { useGlobalSearchParams } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { ModalStack } from '@/components/overlay/modal-stack';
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
        <EditorDiscardGuard />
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

function EditorDiscardGuard(): ReactElement {
  const hasChanges = useEditorState(selectHasChanges);
  const isFinished = useEditorState((state) => state.isFinished);
  return <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />;
}
