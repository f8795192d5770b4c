export const BlockedPlayersScreen = (_props: object): null => null;
