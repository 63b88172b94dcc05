import { AppState, Linking } from 'react-native';

import { lifecycle } from './lifecycle';

jest.mock('react-native', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  function createEventSource() {
    const emitter = new EventEmitter();
    return {
      emit: (type, payload) => emitter.emit(type, payload),
      addEventListener(type, listener) {
        emitter.on(type, listener);
        return { remove: () => emitter.off(type, listener) };
      },
    };
  }
  return { AppState: createEventSource(), Linking: createEventSource() };
});

let events;
let unsubscribe;

beforeEach(() => {
  events = [];
  unsubscribe = lifecycle.subscribe((event) => events.push(event));
});

afterEach(() => unsubscribe());

test.each([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
])('AppState %s emits %j', (state, expectedEvents) => {
  AppState.emit('change', state);
  expect(events).toEqual(expectedEvents);
});

test('an incoming URL emits linkOpened', () => {
  Linking.emit('url', { url: 'sleepshifts://now' });
  expect(events).toEqual(['linkOpened']);
});

test('no event is emitted after unsubscribe', () => {
  unsubscribe();
  AppState.emit('change', 'active');
  Linking.emit('url', { url: 'sleepshifts://now' });
  expect(events).toEqual([]);
});
