export { EditProfileScreen } from './screens/EditProfileScreen';
export { PlayerProfileScreen } from './screens/PlayerProfileScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
