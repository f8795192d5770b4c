export const TeamTabScreen = (_props: object): null => null;
export const TeamDetailScreen = (_props: object): null => null;
export const CreateTeamScreen = (_props: object): null => null;
export const EditTeamScreen = (_props: object): null => null;
