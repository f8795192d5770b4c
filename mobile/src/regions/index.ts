export { RegionField } from './components/RegionField';
export { RegionPickerSheet } from './components/RegionPickerSheet';
export { useRegion, useRegions } from './hooks';
export { useSelectedRegion } from './useSelectedRegion';
