/** What a user does on the screens. Each action waits for its animations. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

import { deliverUrl } from './linking';
import { advanceClock, emitExternalEvent } from './render-app';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressTab = (name: string) => pressControl('tab', name);

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getTaskRow(title: string) {
  return screen.getByRole('button', { name: title });
}

/** Returns the titles in the current segment. A recycled row's position, not its order in the tree, is what the user sees. */
export function listRowTitles() {
  const getListIndex = (element) => element.props.index ?? getListIndex(element.parent);
  return screen
    .queryAllByRole('checkbox')
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map((checkbox) =>
      checkbox.props.accessibilityLabel.replace(/^Mark (.*) done$|^Reopen (.*)$/, '$1$2'),
    );
}

export async function longPressRow(title: string) {
  fireEvent(getTaskRow(title), 'longPress');
  await advanceClock();
}

/** A positive `translationX` is to the right. */
export async function swipeRow(taskId: string, translationX: number, waitMs?: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${taskId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceClock(waitMs);
}

export async function runAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceClock();
}

export async function openUrl(url: string) {
  await emitExternalEvent(() => deliverUrl(url));
}

/** Steps a wheel as a screen reader does, since Jest cannot scroll it. */
export function selectWheelItem(label: string, expectedText: string) {
  const wheel = screen.getByLabelText(label);
  for (let stepCount = 0; wheel.props['aria-valuetext'] !== expectedText; stepCount++) {
    if (stepCount > 60) throw new Error(`Wheel "${label}" has no item "${expectedText}"`);
    fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
}

interface DateAndTime {
  /** The name of a month of the year shown. */
  month?: string;
  /** Matches a day's label, such as "Wednesday 13 January". */
  day?: RegExp;
  time?: string;
}

/** Fills in and submits the open date and time sheet. */
export async function submitDateSheet({ month, day, time }: DateAndTime) {
  if (month) {
    await pressButton(/choose month and year/);
    await pressControl('radio', month);
  }
  if (day) await pressControl('radio', day);
  if (time) {
    selectWheelItem('Hour', time.slice(0, 2));
    selectWheelItem('Minute', time.slice(3));
  }
  await pressButton('Set deadline');
}

async function setDeadline(dateAndTime: DateAndTime) {
  await pressButton(/^Date, |^Choose a date$/);
  await submitDateSheet(dateAndTime);
}

export async function selectTimeZone(query: string) {
  await pressButton(/^Time zone/);
  enterText('Search time zones', query);
  await pressControl('radio', new RegExp(query));
}

/** Opens a new task and fills it in, without saving. Without a `day`, it is due tomorrow. */
export async function fillNewTask({
  title,
  zone,
  ...dateAndTime
}: DateAndTime & { title: string; zone?: string }) {
  await pressButton('Add deadline');
  if (!dateAndTime.day) await pressControl('radio', 'Tomorrow');
  enterText('Title', title);
  if (zone) await selectTimeZone(zone);
  if (Object.keys(dateAndTime).length > 0) await setDeadline(dateAndTime);
}

export async function addTask(fields: Parameters<typeof fillNewTask>[0]) {
  await fillNewTask(fields);
  await pressButton('Save');
}

export function enterOffset(amountText: string, unit: 'minutes' | 'hours' | 'days') {
  enterText('Amount', amountText);
  fireEvent(screen.getByLabelText('Unit'), 'valueChange', unit);
}

export async function addCustomReminder(...offset: Parameters<typeof enterOffset>) {
  await pressButton('Custom reminder');
  enterOffset(...offset);
  await pressButton('Add');
}

/** By label, because Testing Library gives Android's native switch no role. */
export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceClock();
}

/** Taps the circle of each task in turn, and waits for the rows to leave. */
export async function tapCircles(...titles: string[]) {
  for (const title of titles) await pressControl('checkbox', new RegExp(title));
  await advanceClock(TAP_BATCH_TIMEOUT_MS);
}
