import { isRightToLeft } from './text-direction';

it.each([
  ['דוח שנתי', true],
  ['📌 2027: تقرير PDF', true],
  ['Report تقرير', false],
  ['報告 تقرير', false],
  ['2027', false],
])('isRightToLeft("%s") is %p', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
