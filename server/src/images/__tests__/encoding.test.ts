import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { encodeImage } from '../encoding';

function createImage(width: number, height: number, background = 'black') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('encodeImage', () => {
  it('resizes a 12-megapixel photo to a 512-pixel square', async () => {
    const output = await encodeImage(await createImage(4032, 3024).jpeg().toBuffer());

    expect(await sharp(output).metadata()).toMatchObject({ format: 'webp', width: 512, height: 512 });
  });

  it('rotates a photo by its EXIF orientation', async () => {
    const whiteLeftHalf = { input: await createImage(50, 100, 'white').png().toBuffer(), left: 0, top: 0 };
    const photo = await createImage(100, 100)
      .composite([whiteLeftHalf])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const output = await encodeImage(photo);

    const topRightPixel = await sharp(output)
      .extract({ left: 500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightPixel[0]).toBeGreaterThan(240);
  });

  it('removes the EXIF data, GPS position included', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };
    const photo = await createImage(100, 100).withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    const output = await encodeImage(photo);

    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await sharp(output).metadata()).exif).toBeUndefined();
  });

  it('keeps transparency', async () => {
    const output = await encodeImage(await createImage(100, 100, 'transparent').png().toBuffer());

    expect((await sharp(output).stats()).isOpaque).toBe(false);
  });

  it('refuses an image over 50 megapixels', async () => {
    const photo = await createImage(8000, 6400).jpeg().toBuffer();

    await expect(encodeImage(photo)).rejects.toMatchObject({ status: 413 });
  });

  it('refuses a truncated image', async () => {
    const image = await createImage(800, 600).png().toBuffer();

    await expect(encodeImage(image.subarray(0, image.length / 2))).rejects.toMatchObject({ status: 400 });
  });

  it('refuses SVG', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');

    await expect(encodeImage(svg)).rejects.toThrow('Choose a JPEG, PNG or WebP photo.');
  });
});
