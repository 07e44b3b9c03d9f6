import type { ReactElement } from 'react';

import { ModalHeader, SubmitButton } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { revealTask } from '@/hooks/reveal-task';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { DeadlineCard } from './deadline-card';
import { DeadlineSuggestions } from './deadline-suggestions';
import { DetailsField } from './details-field';
import { useEditorState } from './editor-store';
import { EditorScrollView } from './error-scroll';
import { NotesField } from './notes-field';
import { RemindersField } from './reminders-field';
import { SavedTaskButtons, SavedTaskNotice } from './saved-task-controls';
import { TitleField } from './title-field';
import { useSaveTask } from './use-save-task';

export function EditorScreen(): ReactElement {
  const taskId = useEditorState((state) => state.taskId);
  const closeScreen = useCloseScreen();
  const saveTask = useSaveTask();

  return (
    <Screen>
      <ModalHeader
        title={taskId === null ? 'New deadline' : 'Edit deadline'}
        leading={
          <TextButton
            label="Cancel"
            variant="input"
            weight="regular"
            color="mutedText"
            isCompact
            onPress={closeScreen}
          />
        }
        trailing={<SubmitButton label="Save" onPress={() => saveTask(revealTask)} />}
      />
      <EditorScrollView>
        {taskId !== null && <SavedTaskNotice taskId={taskId} />}
        <TitleField />
        <DeadlineSuggestions />
        <DeadlineCard />
        <RemindersField />
        <NotesField />
        <DetailsField />
        {taskId !== null && <SavedTaskButtons taskId={taskId} />}
      </EditorScrollView>
    </Screen>
  );
}
