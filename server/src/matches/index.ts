export { describeMatch, notifyAboutMatch } from './notifications';
export { decodeMatchCursor, getMatchSortKey } from './pagination';
export * from './queries';
export { createMatchesRouter } from './routes';
export * from './slotQueries';
export * from './summarySql';
export { selectTeamMatchRecord } from './teamQueries';
