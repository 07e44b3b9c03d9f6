import type { TextRegister } from './text-history';
import type { Detail, Task } from '../types';

export function getNotesRegister(task: Task): TextRegister<string> {
  return { value: task.notes, stamp: task.stamps.notes, history: task.notesHistory };
}

export function getDetailsRegister(task: Task): TextRegister<readonly Detail[]> {
  return { value: task.details, stamp: task.stamps.details, history: task.detailsHistory };
}
