import SystemPicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('reports the selected date without the native event', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 2, 8);
  render(
    <dateTimePicker.Picker
      mode="date"
      label="Date"
      value={new Date()}
      isDark={false}
      accentColor="#BF432A"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );

  screen.UNSAFE_getByType(SystemPicker).props.onValueChange({ nativeEvent: {} }, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
