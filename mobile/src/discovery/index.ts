export const MatchesScreen = (_props: object): null => null;
export const MapScreen = (_props: object): null => null;
