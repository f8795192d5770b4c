export { createRostersRouter } from './routes';
