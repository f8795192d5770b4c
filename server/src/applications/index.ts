export { createApplicationsRouter } from './routes';
export { settleDueMatches } from './deadlines';
