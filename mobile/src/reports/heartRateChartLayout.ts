import type { HeartRateReading, MatchReport } from '@nearpost/domain';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

export const PLOT_HEIGHT = 112;
export const GOAL_MARKER_RADIUS = 5;

const HEART_RATE_PADDING = 6;

/** In dp, from the top left corner of the plot. */
export type HeartRateChartLayout = {
  linePath: string;
  areaPath: string;
  ticks: { heartRate: number; y: number }[];
  breaks: { x: number; width: number }[];
  goalXs: number[];
};

/** A break that lasts until the end is omitted: it can be hours long when the player forgets to end. */
function getChartEndMs({ breaks, elapsedMs }: MatchReport): number {
  return breaks.find(({ endOffsetMs }) => endOffsetMs >= elapsedMs)?.startOffsetMs ?? elapsedMs;
}

export function buildHeartRateChartLayout(report: MatchReport, width: number): HeartRateChartLayout {
  const heartRates = report.heartRateLines.flat().map(({ heartRate }) => heartRate);
  const endMs = getChartEndMs(report);
  const getX = scaleLinear([0, endMs], [GOAL_MARKER_RADIUS, width - GOAL_MARKER_RADIUS]).clamp(true);
  const getY = scaleLinear(
    [Math.min(...heartRates) - HEART_RATE_PADDING, Math.max(...heartRates) + HEART_RATE_PADDING],
    [PLOT_HEIGHT, 0],
  );
  const getReadingX = (reading: HeartRateReading): number => getX(reading.offsetMs);
  const getReadingY = (reading: HeartRateReading): number => getY(reading.heartRate);
  const buildLinePath = line(getReadingX, getReadingY).curve(curveMonotoneX);
  const buildAreaPath = area(getReadingX, PLOT_HEIGHT, getReadingY).curve(curveMonotoneX);

  return {
    linePath: report.heartRateLines.map((readings) => buildLinePath(readings)).join(''),
    areaPath: report.heartRateLines.map((readings) => buildAreaPath(readings)).join(''),
    ticks: getY.ticks(3).map((heartRate) => ({ heartRate, y: getY(heartRate) })),
    breaks: report.breaks
      .filter(({ startOffsetMs }) => startOffsetMs < endMs)
      .map(({ startOffsetMs, endOffsetMs }) => ({
        x: getX(startOffsetMs),
        width: getX(endOffsetMs) - getX(startOffsetMs),
      })),
    goalXs: report.goalOffsetsMs.map((offsetMs) => getX(offsetMs)),
  };
}
