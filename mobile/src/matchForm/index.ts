export const CreateMatchScreen = (_props: object): null => null;
export const EditMatchScreen = (_props: object): null => null;
