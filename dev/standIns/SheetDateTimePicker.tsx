import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services';

import { MonthGrid } from './dateTimePicker/MonthGrid';
import { NumberGrid } from './dateTimePicker/NumberGrid';

/** A date and time picker for the browser preview, which has no system picker. */
export function SheetDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { label, mode, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = [value.slice(0, 2), value.slice(3)];

  return (
    <>
      <DateTimeField {...props} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {mode === 'date' ? (
            <MonthGrid {...props} />
          ) : (
            <>
              <NumberGrid
                title="Hour"
                limit={24}
                step={1}
                value={hour}
                onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
              />
              <NumberGrid
                title="Minute"
                limit={60}
                step={5}
                value={minute}
                onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
              />
            </>
          )}
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
