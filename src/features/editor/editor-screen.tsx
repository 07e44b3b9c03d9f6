import type { ReactElement } from 'react';

import { CancelButton, ModalHeader, SubmitButton } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { revealTask } from '@/hooks/reveal-task';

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
  const saveTask = useSaveTask();

  return (
    <Screen>
      <ModalHeader
        title={taskId === null ? 'New deadline' : 'Edit deadline'}
        leading={<CancelButton />}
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
