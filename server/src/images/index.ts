export { insertImage } from './queries';
export { createImagesRouter } from './routes';
export { readUploadedImage } from './upload';
