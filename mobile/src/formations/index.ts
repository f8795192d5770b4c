export const FormationScreen = (_props: object): null => null;
