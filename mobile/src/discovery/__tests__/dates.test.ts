import { MINUTE_MS } from '@nearpost/domain';
import { act, renderHook } from '@testing-library/react-native';

import { SelectedDateProvider } from '../components/SelectedDateProvider';
import { listStripDates } from '../matchDays';
import { useSelectedDate } from '../selectedDateContext';

describe('useSelectedDate', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-05T23:59:30+09:00') }));
  afterEach(() => jest.useRealTimers());

  function renderSelectedDate() {
    return renderHook(() => useSelectedDate('Asia/Seoul'), { wrapper: SelectedDateProvider }).result;
  }

  it('moves from yesterday to today at midnight in the time zone', () => {
    const result = renderSelectedDate();
    act(() => result.current.selectDate('2027-03-05'));

    act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(result.current).toMatchObject({ today: '2027-03-06', date: '2027-03-06' });
  });

  it('keeps a later date at midnight', () => {
    const result = renderSelectedDate();
    act(() => result.current.selectDate('2027-03-09'));

    act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(result.current.date).toBe('2027-03-09');
  });
});

describe('listStripDates', () => {
  it('appends a date with a match after the four consecutive weeks', () => {
    const dates = listStripDates('2027-03-01', '2027-03-01', [{ date: '2027-12-24', matchCount: 1 }]);

    expect(dates.slice(-2)).toEqual(['2027-03-28', '2027-12-24']);
  });

  it('omits a cached date before today', () => {
    const dates = listStripDates('2027-03-01', '2027-03-01', [{ date: '2027-02-28', matchCount: 1 }]);

    expect(dates[0]).toBe('2027-03-01');
  });
});
