import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from '../support/app';

async function pick(label, wallTime) {
  await press(label);
  const isDialog = Platform.OS === 'android';
  const picker = isDialog
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : (await screen.findByTestId('date-picker')).props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, new Date(`${wallTime}Z`)));
  if (!isDialog) await press('Done');
}

export const pickDay = (label, day) => pick(label, `${day}T12:00`);
export const pickClock = (label, clock) => pick(label, `2000-01-01T${clock}`);
