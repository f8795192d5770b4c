import { IMAGE_FIELD_NAME, IMAGE_TOO_LARGE_MESSAGE, MAX_IMAGE_PIXEL_COUNT } from '@nearpost/domain';
import sharp from 'sharp';

import { HttpError, InvalidFieldError } from '../http/errors';

const IMAGE_SIZE_PIXELS = 512;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export const IMAGE_MEDIA_TYPE = 'image/webp';

export class ImageTooLargeError extends HttpError {
  constructor() {
    super(413, 'too_large', IMAGE_TOO_LARGE_MESSAGE);
  }
}

function throwUnreadableImageError(): never {
  throw new InvalidFieldError(IMAGE_FIELD_NAME, 'We can’t read that file. Choose a JPEG, PNG or WebP photo.');
}

/** Returns an upright square WebP. sharp writes no metadata by default, which drops the GPS position. */
export async function encodeImage(input: Buffer): Promise<Buffer> {
  // metadata() reads only the header, so an oversized image is refused before it is decoded.
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImageError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImageError();
  if (width * height > MAX_IMAGE_PIXEL_COUNT) throw new ImageTooLargeError();

  // The default, failOn: 'warning', refuses the slightly malformed JPEGs that some Samsung cameras write.
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS)
    .webp()
    .toBuffer()
    .catch(throwUnreadableImageError);
}
