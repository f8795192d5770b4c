import {
  convertToInstant,
  getLocalDate,
  MAX_MATCH_DURATION_MIN,
  MAX_MATCH_LEAD_TIME_MS,
  MIN_MATCH_DURATION_MIN,
  type Stadium,
} from '@nearpost/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { formatTime, getDeviceTimeZone, getTimeZoneLabel } from '@/lib/dateFormats';
import { useNow } from '@/lib/useNow';
import { useServices } from '@/services';
import { StadiumField } from '@/stadiums';

import type { MatchForm } from '../formSchema';

const DURATION_STEP_MIN = 5;

type Props = { form: MatchForm };

export function VenueFields({ form }: Props): ReactNode {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const { errors } = useFormState({ control: form.control });
  const [stadium, date, time, durationMin] = useWatch({
    control: form.control,
    name: ['stadium', 'date', 'time', 'durationMin'],
  });

  const timeZone = stadium?.timeZone ?? getDeviceTimeZone();
  const startAt = convertToInstant({ date, time }, timeZone);
  const timeZoneLabel = getTimeZoneLabel(startAt, timeZone);

  /** These three fields decide `startAt` together, so a change to one can clear another's error. */
  function changeField(name: 'stadium' | 'date' | 'time', value: Stadium | string): void {
    form.setValue(name, value);
    if (errors.stadium ?? errors.time) void form.trigger(['stadium', 'time']);
  }

  return (
    <>
      <StadiumField
        value={stadium}
        error={errors.stadium?.message}
        onChange={(value) => changeField('stadium', value)}
      />
      <DateTimePicker
        label="Date"
        mode="date"
        value={date}
        minDate={getLocalDate(now, timeZone)}
        maxDate={getLocalDate(addMilliseconds(now, MAX_MATCH_LEAD_TIME_MS), timeZone)}
        onChange={(value) => changeField('date', value)}
      />
      <DateTimePicker
        label={timeZoneLabel ? `Kick-off (${timeZoneLabel})` : 'Kick-off'}
        mode="time"
        value={time}
        error={errors.time?.message}
        onChange={(value) => changeField('time', value)}
      />
      <Field label="Duration">
        <RowGroup>
          <Row
            title="Minutes"
            subtitle={`Ends at ${formatTime(addMinutes(startAt, durationMin), timeZone)}`}
            action={
              <Stepper
                label="minutes"
                value={durationMin}
                min={MIN_MATCH_DURATION_MIN}
                max={MAX_MATCH_DURATION_MIN}
                step={DURATION_STEP_MIN}
                onChange={(value) => form.setValue('durationMin', value)}
              />
            }
          />
        </RowGroup>
      </Field>
    </>
  );
}
