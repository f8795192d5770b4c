export { createMatch } from './creation';
export * from './membershipChanges';
export { createHostingRouter } from './routes';
export { updateMatch } from './service';
