import { addToast, removeAllToasts, removeToast, toastStore } from './toast-store';

const undoContent = { title: 'Deleted', onUndo() {} };

function getVisibleTitles() {
  const { undoToast, noticeToast } = toastStore.getState();
  return [undoToast, noticeToast].flatMap((toast) => toast?.title ?? []);
}

beforeEach(() => {
  jest.useFakeTimers();
  removeAllToasts();
});

it.each([
  [4999, ['Deleted']],
  [5000, []],
])('after %i ms shows %j', (elapsedMs, expectedTitles) => {
  addToast(undoContent);

  jest.advanceTimersByTime(elapsedMs);

  expect(getVisibleTitles()).toEqual(expectedTitles);
});

it('gives a replacement its own timeout', () => {
  addToast(undoContent);
  jest.advanceTimersByTime(4000);

  addToast(undoContent);
  jest.advanceTimersByTime(4000);

  expect(getVisibleTitles()).toEqual(['Deleted']);
});

it('keeps Undo when a notice is added', () => {
  addToast(undoContent);

  addToast({ title: 'Copied' });

  expect(getVisibleTitles()).toEqual(['Deleted', 'Copied']);
});

it('drops a notice when Undo is added', () => {
  addToast({ title: 'Copied' });

  addToast(undoContent);

  expect(getVisibleTitles()).toEqual(['Deleted']);
});

it('keeps an error when Undo is added', () => {
  addToast({ title: 'Couldn’t save', isError: true });

  addToast(undoContent);

  expect(getVisibleTitles()).toEqual(['Deleted', 'Couldn’t save']);
});

it('ignores the removal of a toast that has been replaced', () => {
  const replacedToast = addToast({ title: 'Copied' });
  addToast({ title: 'Backup restored' });

  removeToast(replacedToast);

  expect(getVisibleTitles()).toEqual(['Backup restored']);
});
