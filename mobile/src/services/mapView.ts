export type MapViewProps = object;
