import { View } from 'react-native';

/** On Android, answer a dialog through the options of the last call to `open`. */
export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

export default function DateTimePicker(props) {
  return <View testID="date-picker" {...props} />;
}
