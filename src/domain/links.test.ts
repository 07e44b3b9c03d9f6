import { formatAppUrl, formatRoutePath, getUrlPath, parseRouteParams } from './links';

it('formatAppUrl encodes parameters', () => {
  expect(formatAppUrl('focus', { taskId: 'a b&c' })).toBe('dueline://focus?taskId=a%20b%26c');
});

it('formatAppUrl returns the bare scheme for the Timeline', () => {
  expect(formatAppUrl('timeline')).toBe('dueline://');
});

it('formatRoutePath omits undefined parameters', () => {
  expect(formatRoutePath('editor', { taskId: undefined, sourceTaskId: 'a' })).toBe(
    '/editor?sourceTaskId=a',
  );
});

it.each(['dueline://focus?taskId=a', 'dueline:///focus?taskId=a', '/focus?taskId=a'])(
  'getUrlPath returns the path of %s',
  (url) => {
    expect(getUrlPath(url)).toBe('/focus?taskId=a');
  },
);

it.each([
  ['takes the first of repeated values', { taskId: ['a', 'b'] }, { taskId: 'a' }],
  ['drops parameters of other routes', { taskId: 'a', query: 'b' }, { taskId: 'a' }],
  ['drops a value that is not a string', { taskId: null }, {}],
  ['accepts a route without parameters', undefined, {}],
])('parseRouteParams %s', (_description, rawParams, expectedParams) => {
  expect(parseRouteParams('focus', rawParams)).toEqual(expectedParams);
});
