import { lightFormat } from 'date-fns/lightFormat';
import { Button, TextInput } from 'react-native';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// The port leaves the other half of `pickedMs` unspecified, so the fake sets it to unrelated values.
const UNRELATED_DAY = '2001-01-15';
const UNRELATED_TIME = '12:34:56';

/** Confirms the text that is entered, as "2027-01-09" or "23:00". Throws for a day out of bounds. */
export function FakeDateTimePicker({ mode, valueMs, minimumMs, maximumMs, onConfirm, onCancel }) {
  function confirmDate(date) {
    const minimumDate = lightFormat(minimumMs, VALUE_FORMATS.date);
    const maximumDate = lightFormat(maximumMs, VALUE_FORMATS.date);
    if (date < minimumDate || date > maximumDate) {
      throw new RangeError(`date=${date} is outside ${minimumDate}..${maximumDate}`);
    }
    onConfirm(Date.parse(`${date}T${UNRELATED_TIME}`));
  }

  function confirmTime(time) {
    onConfirm(Date.parse(`${UNRELATED_DAY}T${time}`));
  }

  return (
    <>
      <TextInput
        aria-label="Picker"
        value={lightFormat(valueMs, VALUE_FORMATS[mode])}
        onChangeText={mode === 'date' ? confirmDate : confirmTime}
      />
      <Button title="Cancel picker" onPress={onCancel} />
    </>
  );
}
