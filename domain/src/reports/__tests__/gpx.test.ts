import { expect, it } from 'vitest';

import { buildGpx } from '../gpx';
import { buildRecord, buildRun, buildSeries } from './builders';

const RECORD = buildRecord(['end', 600]);

it('writes a fix as a track point with decimal coordinates and a UTC time', () => {
  const gpx = buildGpx(RECORD, buildSeries([{ second: 5, east: 0.1, north: 1000 }]), 'Match');

  expect(gpx).toContain('<trkpt lat="0.008993" lon="0.000001"><time>2027-03-06T10:00:05.000Z</time></trkpt>');
});

it('attaches a heart rate to the fixes of the next five seconds', () => {
  const samples = buildSeries([
    { second: 0, heartRate: 151 },
    { second: 5, east: 0 },
    { second: 6, east: 1 },
  ]);

  expect(buildGpx(RECORD, samples, 'Match').match(/<gpxtpx:hr>151</g)).toHaveLength(1);
});

it('starts a new track segment after a break', () => {
  const record = buildRecord(['break', 2], ['resume', 4], ['end', 6]);

  expect(buildGpx(record, buildRun(Array(6).fill(1)), 'Match').match(/<trkseg>/g)).toHaveLength(2);
});

it('escapes markup and removes control characters in the track name', () => {
  const gpx = buildGpx(RECORD, buildRun([1]), '</name> 서울 ⚽️🥅 & co\u0007');

  expect(gpx).toContain('<name>&lt;/name&gt; 서울 ⚽️🥅 &amp; co</name>');
});
