import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeferredContent } from '@/components/ui/deferred-content';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { ModalHeader, SubmitButton } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { DeadlineCard } from './deadline-card';
import { DeadlineShortcuts } from './deadline-shortcuts';
import { DetailsField } from './details-field';
import { useEditorState } from './editor-store';
import { RemindersField } from './reminders-field';
import { SavedTaskButtons, SavedTaskNotice } from './saved-task-controls';
import { NotesField, TitleField } from './text-fields';
import { useFieldScroll } from './use-field-scroll';
import { useSaveTask } from './use-save-task';

export function EditorScreen(): ReactElement {
  const taskId = useEditorState((state) => state.taskId);
  const closeScreen = useCloseScreen();
  const { scrollViewRef, recordLayout, scrollToField } = useFieldScroll();
  const saveTask = useSaveTask(scrollToField);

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
        trailing={<SubmitButton label="Save" onPress={saveTask} />}
      />
      <FormScrollView ref={scrollViewRef}>
        {taskId !== null && <SavedTaskNotice taskId={taskId} />}
        <TitleField />
        {taskId === null && <DeadlineShortcuts />}
        <DeadlineCard />
        <DeferredContent>
          <RemindersField />
          <View onLayout={(event) => recordLayout('notes', event)}>
            <NotesField />
          </View>
          <View onLayout={(event) => recordLayout('details', event)}>
            <DetailsField onRowLayout={recordLayout} />
          </View>
          {taskId !== null && <SavedTaskButtons taskId={taskId} saveTask={saveTask} />}
        </DeferredContent>
      </FormScrollView>
    </Screen>
  );
}
