import { expect, it } from 'vitest';

import { instantSchema, localDateSchema } from '../time';
import { addLocalDays, convertToInstant, getLocalDateTime } from '../timeZones';

it('normalizes an instant with an offset to UTC', () => {
  expect(instantSchema.parse('2027-03-06T07:00:00+09:00')).toBe('2027-03-05T22:00:00.000Z');
});

it.each(['2027-02-29', '0000-01-01', 'tomorrow'])('rejects the date %j', (date) => {
  expect(localDateSchema.safeParse(date).success).toBe(false);
});

it('reads the wall clock in the given time zone', () => {
  expect(getLocalDateTime('2027-03-05T22:00:00Z', 'Asia/Seoul')).toEqual({
    date: '2027-03-06',
    time: '07:00',
  });
});

it('converts a wall-clock reading during daylight saving', () => {
  expect(convertToInstant({ date: '2027-07-01', time: '19:00' }, 'Europe/London')).toBe(
    '2027-07-01T18:00:00.000Z',
  );
});

it('moves a time that daylight saving skips forward', () => {
  const instant = convertToInstant({ date: '2027-03-28', time: '01:30' }, 'Europe/London');

  expect(getLocalDateTime(instant, 'Europe/London').time).toBe('02:30');
});

it('adds days across a month boundary', () => {
  expect(addLocalDays('2027-02-27', 2)).toBe('2027-03-01');
});
