export const ActivityScreen = (_props: object): null => null;
