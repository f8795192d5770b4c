export const ProfileScreen = (_props: object): null => null;
export const ProfileSetupScreen = (_props: object): null => null;
export const EditProfileScreen = (_props: object): null => null;
export const PlayerProfileScreen = (_props: object): null => null;
