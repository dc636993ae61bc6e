import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { formatTime } from '@/lib/format/dates';
import { renderScreen } from '@/test/render';

import { DeviceDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_TIME = new Date(2027, 0, 12, 9, 0);
const PICKED_TIME = new Date(2027, 0, 12, 15, 30);
const EVENT = { nativeEvent: { timestamp: PICKED_TIME.getTime(), utcOffset: 0 } };

function pickOnIos() {
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', EVENT, PICKED_TIME);
}

function pickOnAndroid() {
  fireEvent.press(screen.getByRole('button', { name: formatTime(INITIAL_TIME) }));
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_TIME);
}

test('a time chosen in the native picker is reported', () => {
  const onChange = jest.fn();
  const pickTime = Platform.select({ ios: pickOnIos, default: pickOnAndroid });
  renderScreen(<DeviceDateTimePicker value={INITIAL_TIME} onChange={onChange} />);

  pickTime();

  expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});
