import { formatRelativeTime } from '../relativeTime';

describe('formatRelativeTime at 12:00 on 10 March', () => {
  it.each([
    ['2027-03-10T12:05:00Z', 'Just now'],
    ['2027-03-10T11:59:00Z', '1 min ago'],
    ['2027-03-10T11:00:00Z', '1 hour ago'],
    ['2027-03-08T12:00:00Z', '2 days ago'],
    ['2027-03-03T12:00:00Z', '3 Mar 2027'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatRelativeTime(instant, new Date('2027-03-10T12:00:00Z'))).toBe(expectedText);
  });
});
