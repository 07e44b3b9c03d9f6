import { isDoublePress, type Press } from './double-press';

const firstPress: Press = { timeMs: 1000, position: { x: 100, y: 200 }, isRepeatable: false };
const secondPress: Press = { ...firstPress, timeMs: 1150 };

describe('isDoublePress', () => {
  it('returns false for the first press', () => {
    expect(isDoublePress(firstPress, null)).toBe(false);
  });

  it.each([
    [349, true],
    [350, false],
  ])('%i ms after a press at the same position returns %s', (intervalMs, expected) => {
    const press = { ...firstPress, timeMs: firstPress.timeMs + intervalMs };

    expect(isDoublePress(press, firstPress)).toBe(expected);
  });

  it.each([
    [{ x: 124, y: 200 }, true],
    [{ x: 100, y: 225 }, false],
    [{ x: 118, y: 218 }, false],
  ])('at %j, after a press at (100, 200), returns %s', (position, expected) => {
    expect(isDoublePress({ ...secondPress, position }, firstPress)).toBe(expected);
  });

  it('returns false for activations that have no position', () => {
    expect(
      isDoublePress({ ...secondPress, position: null }, { ...firstPress, position: null }),
    ).toBe(false);
  });

  it.each([
    [true, true, false],
    [false, true, true],
    [true, false, true],
  ])('with isRepeatable %s and then %s returns %s', (isFirst, isSecond, expected) => {
    expect(
      isDoublePress(
        { ...secondPress, isRepeatable: isSecond },
        { ...firstPress, isRepeatable: isFirst },
      ),
    ).toBe(expected);
  });
});
