import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services';
import { usePalette } from '@/theme/ThemeScope';

/** A date without a daylight saving change, so that every time of day exists on it. */
const REFERENCE_DATE = '2020-01-15';

/** Opens Android's date or time dialog, or on iOS a sheet with the calendar or the time wheels. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { label, mode, value, minDate, maxDate, onChange } = props;
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The system picker works in the device's time zone, so the reading is parsed and formatted in that zone.
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`),
    minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: getCalendars()[0].uses24hourClock !== false });
    } else setIsSheetOpen(true);
  }

  function confirmSelection(): void {
    // iOS highlights `minDate` in place of an earlier `value`, and reports no change when that day is tapped.
    if (minDate && value < minDate) onChange(minDate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <DateTimeField {...props} onPress={openPicker} />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          {/* The calendar is at least 320 dp wide, which leaves no gutter on a small phone. */}
          <View className="-mx-gutter items-center">
            <SystemPicker
              {...pickerProps}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={palette.primary}
            />
          </View>
          <Button label="Done" onPress={confirmSelection} />
        </Sheet>
      )}
    </>
  );
}
