export { CreateTeamScreen } from './screens/CreateTeamScreen';
export { EditTeamScreen } from './screens/EditTeamScreen';
export { TeamDetailScreen } from './screens/TeamDetailScreen';
export { TeamTabScreen } from './screens/TeamTabScreen';
