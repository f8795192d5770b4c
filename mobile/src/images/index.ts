export { uploadImage } from './api';
export { usePickImage } from './hooks';
