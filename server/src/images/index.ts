export { createImagesRouter } from './routes';
