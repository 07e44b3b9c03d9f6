/** Runs AsyncStorage's own JavaScript over a mock of its native module. */
import type { KeyValueStorage } from '@/services/key-value-storage';

const mockNativeModule = {
  getAllKeys: jest.fn(),
  multiGet: jest.fn(),
  multiSet: jest.fn(),
  multiRemove: jest.fn(),
};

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
  mockNativeModule.multiRemove = jest.fn((keys: string[], callback) => {
    keys.forEach((key) => values.delete(key));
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

it('starts the native read of every batch before it calls onBatch', async () => {
  await storage.writeEntries(Array.from({ length: 501 }, (_, index) => [`task/${index}`, 'T']));
  const onBatch = jest.fn(() => mockNativeModule.multiGet.mock.lastCall[0]);

  await storage.readEntries('task/', undefined, onBatch);

  expect(onBatch).toHaveNthReturnedWith(1, ['task/500']);
});

it.each([1, 250, 501])('passes each of %i entries to onBatch once', async (entryCount) => {
  const entries = Array.from({ length: entryCount }, (_, index) => [`task/${index}`, 'T']);
  await storage.writeEntries(entries);
  const onBatch = jest.fn();

  await storage.readEntries('task/', undefined, onBatch);

  expect(onBatch.mock.calls.flatMap(([batch]) => batch)).toEqual(entries);
});

it('accepts an empty write', async () => {
  await expect(storage.writeEntries([])).resolves.toBeUndefined();
});

it('rejects when the keys cannot be listed', async () => {
  mockNativeModule.getAllKeys.mockImplementationOnce((callback) => callback(NATIVE_ERROR, null));

  await expect(storage.readEntries('state/', jest.fn())).rejects.toThrow(NATIVE_ERROR.message);
});

it('reads every value after a batch fails once', async () => {
  mockNativeModule.multiGet.mockImplementationOnce((_keys, callback) => callback(NATIVE_ERROR));

  expect(await storage.readEntries('state/')).toHaveLength(2);
});

describe.each(['Android', 'iOS'])('an unreadable value on %s', (platform) => {
  beforeEach(() => {
    let isReadable = false;
    const readValues = mockNativeModule.multiGet.getMockImplementation();
    const writeValues = mockNativeModule.multiSet.getMockImplementation();
    mockNativeModule.multiGet.mockImplementation((keys: string[], callback) => {
      if (isReadable || !keys.includes('state/a') || !values.has('state/a'))
        return readValues(keys, callback);
      if (platform === 'Android') return callback(NATIVE_ERROR, null);
      values.delete('state/a');
      readValues(keys, (_error, pairs) => callback([NATIVE_ERROR], pairs));
    });
    mockNativeModule.multiSet.mockImplementation((pairs: [string, string][], callback) => {
      isReadable ||= pairs.some(([key]) => key === 'state/a');
      writeValues(pairs, callback);
    });
  });

  it('rejects the read without a handler', async () => {
    await expect(storage.readEntries('state/')).rejects.toThrow(NATIVE_ERROR.message);
  });

  it('does not keep the other values from being read', async () => {
    expect(await storage.readEntries('state/', jest.fn())).toEqual([['state/b', 'B']]);
  });

  it('does not fail a value of another batch that is retried at the same time', async () => {
    await storage.writeEntries(Array.from({ length: 250 }, (_, index) => [`state/${index}`, 'T']));
    const readValues = mockNativeModule.multiGet.getMockImplementation();
    mockNativeModule.multiGet
      .mockImplementationOnce(readValues)
      .mockImplementationOnce((_keys, callback) => callback(NATIVE_ERROR));

    expect(await storage.readEntries('state/', jest.fn())).toHaveLength(251);
  });

  it('is reported with its cause on every read', async () => {
    const onUnreadable = jest.fn();

    await storage.readEntries('state/', onUnreadable);
    await storage.readEntries('state/', onUnreadable);

    const expectedCall = ['state/a', expect.objectContaining(NATIVE_ERROR)];
    expect(onUnreadable.mock.calls).toEqual([expectedCall, expectedCall]);
  });

  it('is readable once it is replaced', async () => {
    await storage.readEntries('state/', jest.fn());

    await storage.writeEntries([['state/a', 'New']]);

    expect(await storage.readEntries('state/')).toContainEqual(['state/a', 'New']);
  });

  it('is no longer listed once it is removed', async () => {
    await storage.readEntries('state/', jest.fn());

    await storage.removeEntries(['state/a']);

    expect(await storage.listKeys('state/')).toEqual(['state/b']);
  });

  it('is removed together with a write, so that iOS saves its manifest', async () => {
    await storage.readEntries('state/', jest.fn());

    await storage.removeEntries(['state/a']);

    expect(values.has('dueline/manifest-flush')).toBe(true);
  });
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
