import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getButton } from './screenQueries';

export function pressButton(name) {
  return userEvent.press(getButton(name));
}

export function pressStart(parentName) {
  return pressButton(new RegExp(`^${parentName}, awake.*, start$`));
}

export function pressStop(parentName) {
  return pressButton(new RegExp(`^${parentName}, asleep .*, stop$`));
}

export function selectRadio(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

/** Replaces the text of a field, which then loses focus. */
export function fillField(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

export async function submitSetup(nameA, nameB) {
  await fillField('Parent A', nameA);
  await fillField('Parent B', nameB);
  await pressButton('Start');
}

/** `field` is "Fell asleep" or "Woke up"; `mode` is "date" or "time". */
export function openPicker(field, mode) {
  return pressButton(new RegExp(`^${field} ${mode}, `));
}

export async function pickTime(field, time) {
  await openPicker(field, 'time');
  await fireEvent.changeText(screen.getByLabelText('Picker'), time);
}

export async function pickDate(field, date) {
  await openPicker(field, 'date');
  await fireEvent.changeText(screen.getByLabelText('Picker'), date);
}

/** Sends the event that the native back button and the back gesture send. */
export function navigateBack() {
  const topScreen = screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);
  return fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}
