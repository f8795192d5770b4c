export const previewImagePicker = {};
