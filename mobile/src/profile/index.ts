export const ProfileScreen = (_props: object): null => null;
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export const EditProfileScreen = (_props: object): null => null;
export const PlayerProfileScreen = (_props: object): null => null;
