export { createStadiumsRouter } from './routes';
