import { act, render } from '@testing-library/react-native';
import { Fragment } from 'react';

import { App } from '../../src/App';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDependencies, readStoredValue } from './fakes';

/**
 * Renders the real App on fakes, and returns the fakes with functions that drive them. Takes the
 * options of `createFakeDependencies`. By default Sam and Alex are set up, and the time is NOW_MS.
 */
export async function renderApp(options = {}) {
  const dependencies = createFakeDependencies({
    haptics: { playTap: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    sheetPresentation: { screenOptions: {}, Container: Fragment },
    ...options,
  });
  const { clock, lifecycle, storage } = dependencies;
  await render(<App dependencies={dependencies} />);

  return {
    ...dependencies,
    advanceClock: (durationMs) => act(() => clock.advanceBy(durationMs)),
    emitLifecycleEvent: (event) => act(() => lifecycle.emit(event)),
    readSessions: () => readStoredValue(storage, 'sessions') ?? [],
    readSettings: () => readStoredValue(storage, 'settings'),
  };
}
