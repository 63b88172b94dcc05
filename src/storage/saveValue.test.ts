import { createFakeStorage } from '../../test/support/fakes';
import { saveValue } from './saveValue';

test('writes the JSON to both instances', () => {
  const storage = createFakeStorage();
  saveValue(storage, 'sessions', []);
  expect(storage.main.getString('sessions')).toBe('[]');
  expect(storage.backup.getString('sessions')).toBe('[]');
});

test('throws and leaves the backup unchanged when the main write fails', () => {
  const storage = createFakeStorage();
  storage.main.failsWrites = true;
  expect(() => saveValue(storage, 'sessions', [])).toThrow();
  expect(storage.backup.getString('sessions')).toBeUndefined();
});

test('succeeds when only the backup write fails', () => {
  const storage = createFakeStorage();
  storage.backup.failsWrites = true;
  saveValue(storage, 'sessions', []);
  expect(storage.main.getString('sessions')).toBe('[]');
});
