import { SECOND_MS } from '../common';
import type { SampleSeries } from '../records';
import { type HeartRateReading, isValidHeartRate } from './heartRate';
import type { ReportRecord } from './matchReport';
import { findRangesInPlay, getBreakOffsets, type SampleRange } from './sampleRanges';

const COORDINATE_DECIMAL_COUNT = 6;
/** The sensors have independent timestamps, so a fix takes the latest reading up to this age. */
const MAX_READING_AGE_MS = 5 * SECOND_MS;

/** Also removes the characters that XML 1.0 cannot represent. */
function escapeXmlText(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatHeartRateExtension(reading: HeartRateReading | null, offsetMs: number): string {
  if (!reading || offsetMs - reading.offsetMs > MAX_READING_AGE_MS) return '';
  const heartRate = `<gpxtpx:hr>${Math.round(reading.heartRate)}</gpxtpx:hr>`;
  return `<extensions><gpxtpx:TrackPointExtension>${heartRate}</gpxtpx:TrackPointExtension></extensions>`;
}

function formatTrackPoints(samples: SampleSeries, range: SampleRange, startMs: number): string[] {
  const trackPoints: string[] = [];
  let reading: HeartRateReading | null = null;

  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    const offsetMs = samples.offsetsMs[index] as number;
    const heartRate = samples.heartRates[index];
    if (isValidHeartRate(heartRate)) reading = { offsetMs, heartRate };

    const lat = samples.latitudes[index]?.toFixed(COORDINATE_DECIMAL_COUNT);
    const lng = samples.longitudes[index]?.toFixed(COORDINATE_DECIMAL_COUNT);
    if (!lat || !lng) continue;

    const time = `<time>${new Date(startMs + offsetMs).toISOString()}</time>`;
    trackPoints.push(
      `<trkpt lat="${lat}" lon="${lng}">${time}${formatHeartRateExtension(reading, offsetMs)}</trkpt>`,
    );
  }
  return trackPoints;
}

/** A GPX 1.1 document with every fix outside breaks. Each break starts a new track segment. */
export function buildGpx(record: ReportRecord, samples: SampleSeries, trackName: string): string {
  const trackSegments = findRangesInPlay(samples.offsetsMs, getBreakOffsets(record))
    .map((range) => formatTrackPoints(samples, range, Date.parse(record.startedAt)))
    .filter((trackPoints) => trackPoints.length > 0)
    .map((trackPoints) => `<trkseg>\n${trackPoints.join('\n')}\n</trkseg>`);

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Nearpost" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    `<metadata><time>${record.startedAt}</time></metadata>`,
    `<trk><name>${escapeXmlText(trackName)}</name><type>soccer</type>`,
    ...trackSegments,
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
