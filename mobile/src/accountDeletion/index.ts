export const DeleteAccountScreen = (_props: object): null => null;
