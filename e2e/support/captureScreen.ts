import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { waitForText } from './actions';
import { PHONE_VIEWPORT } from './phone';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const LAYOUT_DELAY_MS = 350;

const VARIANTS = [
  { colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_PHONE_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT },
] as const;

/**
 * Writes `screenshots/<name>.png`: the current screen in light and dark, at 390 and 320 dp, side by side.
 * `height` overrides the viewport height, to show a long screen whole.
 */
export async function captureScreen(page: Page, name: string, { height }: { height?: number } = {}) {
  const images = [];
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    images.push(await page.screenshot({ style: '[aria-label="Dev menu"] { visibility: hidden }' }));
  }
  await page.setViewportSize(PHONE_VIEWPORT);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, {
    join: { across: images.length, shim: 12, background: '#CFD6D2', halign: 'centre' },
  }).toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}

export async function captureAfterText(page: Page, text: string, name: string, height?: number) {
  await waitForText(page, text);
  await captureScreen(page, name, { height });
}
