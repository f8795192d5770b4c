export const NativeMapView = (): null => null;
export const IS_MAP_AVAILABLE = true;
