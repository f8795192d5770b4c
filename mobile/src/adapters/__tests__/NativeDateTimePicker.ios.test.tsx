import SystemPicker from '@react-native-community/datetimepicker';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { SheetHost } from '@/components/ui/SheetHost';

import { pressButton } from '../../../testing/actions';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const MIN_DATE = '2027-03-06';

async function openCalendar(value: string) {
  const onChange = jest.fn();
  await renderAsync(
    <NativeDateTimePicker label="Date" mode="date" value={value} minDate={MIN_DATE} onChange={onChange} />,
    { wrapper: SheetHost },
  );
  await pressButton(/^Date:/);
  return { onChange };
}

it('reports the selected date as a wall-clock reading', async () => {
  const { onChange } = await openCalendar('2027-03-07');

  await fireEventAsync(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, new Date(2027, 2, 9, 0, 5));

  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});

it('reports minDate on Done when value is earlier', async () => {
  const { onChange } = await openCalendar('2027-03-01');

  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith(MIN_DATE);
});
