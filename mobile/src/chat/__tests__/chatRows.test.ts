import { buildChatRows, formatDayLabel } from '../chatRows';
import { buildMessage } from './testMessages';

describe('buildChatRows', () => {
  it.each([
    ['Europe/London', ['61', '2027-03-06', '59', '2027-03-05']],
    ['Asia/Seoul', ['61', '59', '2027-03-06']],
  ])('separates days at midnight in %s', (timeZone, expectedKeys) => {
    const rows = buildChatRows([buildMessage(61), buildMessage(59)], [], timeZone);

    expect(rows.map((row) => row.key)).toEqual(expectedKeys);
  });

  it.each([
    ['the same sender 5 minutes later', buildMessage(5), false],
    ['the same sender 6 minutes later', buildMessage(6), true],
    ['another sender', buildMessage(1, { senderId: 'alex' }), true],
  ])('sets isGroupStart for %s', (_description, message, isGroupStart) => {
    expect(buildChatRows([message, buildMessage(0)], [], 'UTC')[0]).toMatchObject({ isGroupStart });
  });
});

describe('formatDayLabel', () => {
  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'Yesterday'],
    ['2027-02-27', 'Sat 27 Feb'],
  ])('formats %s as %s on 1 March', (localDate, expectedLabel) => {
    expect(formatDayLabel(localDate, '2027-03-01')).toBe(expectedLabel);
  });
});
