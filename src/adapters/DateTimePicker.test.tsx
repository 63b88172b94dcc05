import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createTestStore } from '../../test/support/createTestStore';
import { AppContext } from '../ui/AppContext';
import { DateTimePicker as AndroidPicker } from './DateTimePicker.android';
import { DateTimePicker as IosPicker } from './DateTimePicker.ios';

// The JavaScript of @expo/ui runs unmocked. The tests send and read what the native views would.

const VALUE_MS = Date.parse('2027-01-09T23:10');
const PICKED_MS = Date.parse('2027-01-09T22:45');
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function renderPicker(Picker, { mode, uses24HourClock = true }) {
  const deviceLocale = { getPreferences: () => ({ languageTag: 'en-GB', uses24HourClock }) };
  const { store, ...dependencies } = createTestStore({ deviceLocale });
  const props = {
    mode,
    title: 'Fell asleep',
    valueMs: VALUE_MS,
    minimumMs: Date.parse('2027-01-03T03:12'),
    maximumMs: Date.parse('2027-01-10T03:12'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  function Providers({ children }) {
    return (
      <AppContext value={{ store, dependencies }}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>
      </AppContext>
    );
  }
  await render(<Picker {...props} />, { wrapper: Providers });
  return props;
}

/** The native views have no role or text in Jest, so they are found by a prop. */
function getViewWithProp(propName) {
  const [view] = screen.container.queryAll(({ props }) => propName in props);
  return view;
}

function sendNativeEvent(handlerName, nativeEvent) {
  return fireEvent(getViewWithProp(handlerName), handlerName, { nativeEvent });
}

describe('iOS', () => {
  test('turning the wheels commits nothing', async () => {
    const { onConfirm } = await renderPicker(IosPicker, { mode: 'time' });
    await sendNativeEvent('onDateChange', { date: PICKED_MS });
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('Done confirms the selected value', async () => {
    const { onConfirm } = await renderPicker(IosPicker, { mode: 'time' });
    await sendNativeEvent('onDateChange', { date: PICKED_MS });
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm).toHaveBeenCalledWith(PICKED_MS);
  });

  test('Done without a change confirms valueMs', async () => {
    const { onConfirm } = await renderPicker(IosPicker, { mode: 'time' });
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm).toHaveBeenCalledWith(VALUE_MS);
  });

  test('Cancel discards the selected value', async () => {
    const { onConfirm, onCancel } = await renderPicker(IosPicker, { mode: 'time' });
    await sendNativeEvent('onDateChange', { date: PICKED_MS });
    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('the date wheels allow the last day at any time of day', async () => {
    await renderPicker(IosPicker, { mode: 'date' });
    const { end } = getViewWithProp('onDateChange').props.range;
    expect(new Date(end)).toEqual(new Date('2027-01-10T23:59:59.999'));
  });

  test('the time wheels have no range', async () => {
    await renderPicker(IosPicker, { mode: 'time' });
    expect(getViewWithProp('onDateChange').props.range).toBeUndefined();
  });
});

describe('Android', () => {
  test('the date dialog opens at midnight UTC of the local day', async () => {
    await renderPicker(AndroidPicker, { mode: 'date' });
    expect(getViewWithProp('onDateSelected').props.initialDate).toBe(
      Date.parse('2027-01-09T00:00Z'),
    );
  });

  test('OK in the date dialog confirms local noon of the picked day', async () => {
    const { onConfirm } = await renderPicker(AndroidPicker, { mode: 'date' });
    await sendNativeEvent('onDateSelected', {
      date: Date.parse('2027-01-07T00:00Z'),
    });
    expect(onConfirm).toHaveBeenCalledWith(Date.parse('2027-01-07T12:00'));
  });

  test('OK in the time dialog confirms the picked time', async () => {
    const { onConfirm } = await renderPicker(AndroidPicker, { mode: 'time' });
    await sendNativeEvent('onDateSelected', { date: PICKED_MS });
    expect(onConfirm).toHaveBeenCalledWith(PICKED_MS);
  });

  test.each(['date', 'time'])('dismissing the %s dialog cancels', async (mode) => {
    const { onCancel } = await renderPicker(AndroidPicker, { mode });
    await sendNativeEvent('onDismissRequest', {});
    expect(onCancel).toHaveBeenCalled();
  });

  test.each([true, false])(
    'the time dialog follows uses24HourClock=%s',
    async (uses24HourClock) => {
      await renderPicker(AndroidPicker, { mode: 'time', uses24HourClock });
      expect(getViewWithProp('onDateSelected').props.is24Hour).toBe(uses24HourClock);
    },
  );

  test('a later valueMs does not reset the open dialog', async () => {
    const props = await renderPicker(AndroidPicker, { mode: 'time' });
    await screen.rerender(<AndroidPicker {...props} valueMs={VALUE_MS + 30_000} />);
    expect(getViewWithProp('onDateSelected').props.initialDate).toBe(VALUE_MS);
  });

  test("the dialog has the theme's surface colour", async () => {
    await renderPicker(AndroidPicker, { mode: 'time' });
    expect(getViewWithProp('colorOverrides').props.colorOverrides.surfaceContainerHigh).toBe(
      '#231A14FF',
    );
  });
});
