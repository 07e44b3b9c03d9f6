import * as S from 'sury';

import { instantSchema } from './value-schemas';

it.each([
  '2027-01-15T10:00:00.000Z',
  '2027-01-15T10:00:00Z',
  '2027-01-15T10:00Z',
  '2027-01-15T10:00:00+00:00',
  '2027-01-15T05:00:00.000000-05:00',
  '2027-01-15T15:30:00+0530',
  '2027-01-15t10:00:00z',
  '20270115T100000Z',
])('instantSchema reads %s in UTC', (text) => {
  expect(S.parseOrThrow(instantSchema, text)).toBe('2027-01-15T10:00:00.000Z');
});

it.each(['2027-01-15', '2027-01-15T10:00:00', '2027-02-30T10:00:00.000Z', 'tomorrow', ''])(
  'instantSchema rejects "%s"',
  (text) => {
    expect(S.parseAsResult(instantSchema, text).success).toBe(false);
  },
);

it.each([2027, 2028])('instantSchema accepts exactly the dates that %i has', (year) => {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const texts = Array.from(
    { length: 14 * 33 },
    (_, index) =>
      `${year}-${padNumber(Math.floor(index / 33))}-${padNumber(index % 33)}T10:00:00.000Z`,
  );

  expect(texts.filter((text) => S.parseAsResult(instantSchema, text).success)).toEqual(
    texts.filter((text) => new Date(text).toJSON() === text),
  );
});

it.each([
  ['9999-12-31T23:59:59.999Z', '9000-01-01T00:00:00.000Z'],
  ['0001-01-01T00:00:00.000Z', '1900-01-01T00:00:00.000Z'],
])('instantSchema clamps %s to %s', (text, expectedUtc) => {
  expect(S.parseOrThrow(instantSchema, text)).toBe(expectedUtc);
});
