/** Runs AsyncStorage's own JavaScript over a mock of its native module. */
import type { KeyValueStorage } from '@/services/key-value-storage';

const mockNativeModule = { getAllKeys: jest.fn(), multiGet: jest.fn(), multiSet: jest.fn() };

jest.unmock('@react-native-async-storage/async-storage');
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    get: (name: string) => (name === 'RNCAsyncStorage' ? mockNativeModule : registry.get(name)),
  };
});

const NATIVE_ERROR = { message: 'Simulated I/O error' };
const IOS_MAX_INLINE_LENGTH = 1024;

let values: Map<string, string | null>;
let storage: KeyValueStorage;

beforeEach(() => {
  values = new Map(Object.entries({ 'state/a': 'A', 'state/b': 'B', 'other/c': 'C' }));
  mockNativeModule.getAllKeys = jest.fn((callback) => callback(null, [...values.keys()]));
  mockNativeModule.multiGet = jest.fn((keys: string[], callback) => {
    const pairs = keys.map((key) => [key, values.get(key)]);
    callback(null, pairs);
  });
  mockNativeModule.multiSet = jest.fn((pairs: [string, string][], callback) => {
    pairs.forEach(([key, value]) => values.set(key, value));
    callback(null);
  });
  jest.resetModules();
  storage = require('./async-key-value-storage').asyncKeyValueStorage;
});

it('reads back the entries with a prefix, however many there are', async () => {
  const entries = Array.from({ length: 1001 }, (_, index) => [`task/${index}`, 'T'] as const);

  await storage.writeEntries(entries);

  expect(await storage.readEntries('task/')).toEqual(entries);
});

it('accepts an empty write', async () => {
  await expect(storage.writeEntries([])).resolves.toBeUndefined();
});

it.each([
  ['getAllKeys', 'either platform', NATIVE_ERROR, null],
  ['multiGet', 'Android', NATIVE_ERROR, null],
  ['multiGet', 'iOS', [NATIVE_ERROR], [['state/a', null]]],
] as const)('rejects while %s fails on %s', async (method, _platform, error, result) => {
  mockNativeModule[method].mockImplementationOnce((...args) => args.at(-1)(error, result));

  await expect(storage.readEntries('state/')).rejects.toThrow(NATIVE_ERROR.message);
  await expect(storage.readEntries('state/')).resolves.toHaveLength(2);
});

it('rejects a retry after iOS has dropped the key that it failed to read', async () => {
  mockNativeModule.multiGet.mockImplementationOnce((_keys, callback) => {
    values.delete('state/a');
    callback([NATIVE_ERROR], [['state/a', null]]);
  });
  await expect(storage.readEntries('state/')).rejects.toThrow(NATIVE_ERROR.message);

  await expect(storage.readEntries('state/')).rejects.toThrow('dropped key "state/a"');
});

it('returns an empty value for a listed key whose file does not exist', async () => {
  values.set('state/a', null);

  expect(await storage.readEntries('state/')).toContainEqual(['state/a', '']);
});

it('adds an inline value to the retry of a failed write, so that iOS saves its manifest', async () => {
  const entries = [['state/long', 'x'.repeat(IOS_MAX_INLINE_LENGTH + 1)]] as const;
  mockNativeModule.multiSet.mockImplementationOnce((_pairs, callback) => callback([NATIVE_ERROR]));
  await expect(storage.writeEntries(entries)).rejects.toMatchObject([NATIVE_ERROR]);

  await storage.writeEntries(entries);

  const pairs: [string, string][] = mockNativeModule.multiSet.mock.lastCall[0];
  expect(pairs.some(([, value]) => value.length <= IOS_MAX_INLINE_LENGTH)).toBe(true);
});
