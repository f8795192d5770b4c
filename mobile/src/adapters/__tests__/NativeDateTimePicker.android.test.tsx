import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderAsync } from '@testing-library/react-native';

import type { DateTimePickerProps } from '@/services';

import { pressButton } from '../../../testing/actions';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

async function openDialog(props: Pick<DateTimePickerProps, 'mode' | 'value'>) {
  const onChange = jest.fn();
  await renderAsync(<NativeDateTimePicker {...props} label="Start" onChange={onChange} />);
  await pressButton(/^Start:/);

  const [{ value, onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  const confirmDate = (date: Date) =>
    onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
  return { initialDate: value, confirmDate, onChange };
}

it('opens the dialog on the value’s date in the device’s time zone', async () => {
  const { initialDate } = await openDialog({ mode: 'date', value: '2027-03-06' });

  expect(initialDate).toEqual(new Date(2027, 2, 6, 12));
});

it.each([
  { mode: 'date', value: '2027-03-06', expectedValue: '2027-03-09' },
  { mode: 'time', value: '19:00', expectedValue: '00:05' },
] as const)('reports the selected $mode as a wall-clock reading', async ({ expectedValue, ...props }) => {
  const { confirmDate, onChange } = await openDialog(props);

  confirmDate(new Date(2027, 2, 9, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
