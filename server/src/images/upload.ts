import { promisify } from 'node:util';

import { IMAGE_FIELD_NAME, MAX_IMAGE_BYTES } from '@nearpost/domain';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { InvalidFieldError } from '../http/errors';
import { encodeImage, ImageTooLargeError } from './encoding';

const MISSING_IMAGE_MESSAGE = 'Choose one photo to upload.';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 0 } }).single(IMAGE_FIELD_NAME),
);

/** Reads the request's multipart image and re-encodes it for storage. Authenticate the request first. */
export async function readUploadedImage(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw new ImageTooLargeError();
    throw new InvalidFieldError(IMAGE_FIELD_NAME, MISSING_IMAGE_MESSAGE);
  }
  if (!request.file?.size) throw new InvalidFieldError(IMAGE_FIELD_NAME, MISSING_IMAGE_MESSAGE);
  return encodeImage(request.file.buffer);
}
