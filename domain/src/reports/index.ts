export { buildGpx } from './gpx';
export type { HeartRateReading } from './heartRate';
export type { HeatMap } from './heatMap';
export { HEAT_MAP_COLUMN_COUNT, HEAT_MAP_ROW_COUNT } from './heatMapFrame';
export { buildMatchReport, type MatchReport, type SegmentReport } from './matchReport';
export * from './seasonTotals';
export * from './timeline';
