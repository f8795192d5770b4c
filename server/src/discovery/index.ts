export { createDiscoveryRouter } from './routes';
