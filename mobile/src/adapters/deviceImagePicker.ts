export const deviceImagePicker = {};
