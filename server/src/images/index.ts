export { encodeImage } from './encoding';
export { deleteImage, insertImage } from './queries';
export { createImagesRouter } from './routes';
export { readUploadedImage } from './upload';
