export { encodeImage } from './encoding';
export { insertImage } from './queries';
export { createImagesRouter } from './routes';
export { readUploadedImage } from './upload';
