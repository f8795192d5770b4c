export const RecorderScreen = (_props: object): null => null;
