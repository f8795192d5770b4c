export const MatchDetailScreen = (_props: object): null => null;
export const ManageMatchScreen = (_props: object): null => null;
