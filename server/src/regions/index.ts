export { createRegionsRouter } from './routes';
export { assertRegionExists, getRegion, searchRegions } from './service';
