export { createFormationsRouter } from './routes';
export { saveFormation } from './service';
