import { createInMemoryStore } from '../../dev/createInMemoryStore';
import { quarantineValue } from './quarantineValue';

test('does not overwrite an earlier quarantined value', () => {
  const store = createInMemoryStore();
  quarantineValue(store, 'sessions', 'first');
  quarantineValue(store, 'sessions', 'second');
  expect(Object.fromEntries(store.values)).toEqual({
    'quarantine.sessions.0': 'first',
    'quarantine.sessions.1': 'second',
  });
});

test('stores a repeated value once', () => {
  const store = createInMemoryStore();
  quarantineValue(store, 'sessions', '');
  quarantineValue(store, 'sessions', '');
  expect([...store.values.values()]).toEqual(['']);
});
