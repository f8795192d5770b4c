export { createRostersRouter } from './routes';
export { removeUserFromTeams } from './service';
