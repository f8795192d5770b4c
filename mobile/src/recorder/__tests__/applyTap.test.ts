import { MINUTE_MS, startRecorder } from '@nearpost/domain';

import { applyTap } from '../applyTap';

const FIRST_TAP_MS = 45 * MINUTE_MS;
const EVENTS = applyTap(startRecorder(0), 'next_segment', FIRST_TAP_MS);

it('ignores a second next_segment within one second', () => {
  expect(applyTap(EVENTS, 'next_segment', FIRST_TAP_MS + 999)).toEqual(EVENTS);
});

it('applies a second next_segment after one second', () => {
  expect(applyTap(EVENTS, 'next_segment', FIRST_TAP_MS + 1000).at(-1)).toMatchObject({ segmentIndex: 2 });
});
