export const SchematicMapView = (): null => null;
