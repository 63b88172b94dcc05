import { createMMKV } from 'react-native-mmkv';

import { loadAppData } from '../storage/loadAppData';
import { createMmkvStore } from './createMmkvStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const PAGE_SIZE = 16 * 1024;

/** Models MMKV's file: set appends, and clearAll keeps the bytes of the first page. */
function createFakeInstance() {
  const values = new Map();
  let offset = 0;
  const instance = {
    fileContent: '',
    get length() {
      return values.size;
    },
    getString: (key) => values.get(key),
    set(key, value) {
      const record = key + value;
      const { fileContent } = instance;
      instance.fileContent =
        fileContent.slice(0, offset) + record + fileContent.slice(offset + record.length);
      offset += record.length;
      values.set(key, value);
    },
    clearAll() {
      instance.fileContent = instance.fileContent.slice(0, PAGE_SIZE);
      offset = 0;
      values.clear();
    },
  };
  return instance;
}

function throwNativeError() {
  throw new Error('Native call failed');
}

let instance;

beforeEach(() => {
  instance = createFakeInstance();
  createMMKV.mockReset().mockReturnValue(instance);
});

test('getString returns the value that setString stored', () => {
  const store = createMmkvStore('main');
  store.setString('sessions', '[]');
  expect(store.getString('sessions')).toBe('[]');
});

test('the instance is opened once, and discards a corrupted file', () => {
  const store = createMmkvStore('backup');
  store.getString('settings');
  store.getString('sessions');
  expect(createMMKV.mock.calls).toEqual([[{ id: 'backup', recoveryStrategy: 'discard-on-error' }]]);
});

test('an instance that fails to open gives loadStatus=failed', () => {
  createMMKV.mockImplementation(throwNativeError);
  const storage = { main: createMmkvStore('main'), backup: createMmkvStore('backup') };
  expect(loadAppData(storage, 0)).toEqual({ loadStatus: 'failed' });
});

test('the next call retries an instance that failed to open', () => {
  instance.set('sessions', '[]');
  createMMKV.mockImplementationOnce(throwNativeError);
  const store = createMmkvStore('main');
  expect(() => store.getString('sessions')).toThrow('Native call failed');
  expect(store.getString('sessions')).toBe('[]');
});

test('setString throws when the write fails', () => {
  instance.set = throwNativeError;
  expect(() => createMmkvStore('main').setString('sessions', '[]')).toThrow('Native call failed');
});

test('clearAll leaves no key', () => {
  instance.set('settings', '{}');
  createMmkvStore('main').clearAll();
  expect(instance.length).toBe(0);
});

test('clearAll leaves none of the previous bytes in the file', () => {
  instance.set('settings', 'Sam'.repeat(PAGE_SIZE));
  createMmkvStore('main').clearAll();
  expect(instance.fileContent).not.toContain('Sam');
});

test('clearAll succeeds when the filler cannot be written', () => {
  instance.set('settings', '{}');
  instance.set = throwNativeError;
  createMmkvStore('main').clearAll();
  expect(instance.length).toBe(0);
});

test('clearAll throws when keys remain', () => {
  instance.set('settings', '{}');
  instance.clearAll = () => {};
  expect(() => createMmkvStore('main').clearAll()).toThrow('id=main has length=1');
});
