export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

/** 50 megapixels as phone cameras count them: such a sensor takes photos of up to 8192 × 6144. */
export const MAX_IMAGE_PIXEL_COUNT = 8192 * 6144;

export const IMAGE_TOO_LARGE_MESSAGE = 'That photo is too large. Choose one up to 10 MB and 50 megapixels.';

/** The multipart field of an image upload. */
export const IMAGE_FIELD_NAME = 'image';
