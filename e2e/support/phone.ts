import type { AuthResult } from '@nearpost/domain';
import type { Browser, Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Chromium logs each failed request, and Reanimated logs the `reducedMotion` option that is set below. */
const EXPECTED_MESSAGE_PATTERN = /^(Failed to load resource|\[Reanimated\] Reduced motion)/;

export type PhoneOptions = {
  previewUrl: string;
  apiUrl: string;
  /** A deep link path, such as `/matches/<id>`. */
  path?: string;
  session?: AuthResult;
  locationPermission?: 'undetermined' | 'granted' | 'denied' | 'blocked';
  /** Receives each uncaught error, and each unexpected console warning or error. */
  onError(error: Error): void;
};

/** Opens the dev entry in a browser context with a phone's size and safe areas, and waits for its first screen. */
export async function openPhone(browser: Browser, options: PhoneOptions) {
  const { previewUrl, apiUrl, path = '/', session, locationPermission, onError } = options;
  const localStorage = session ? [{ name: 'nearpost-dev:session', value: JSON.stringify(session) }] : [];
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  await context.addInitScript(
    `globalThis.nearpostLaunchOptions = ${JSON.stringify({ apiUrl, locationPermission })}`,
  );
  // Disconnects Metro's Fast Refresh, so that saving a file does not reload a running test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  page.on('pageerror', onError);
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !EXPECTED_MESSAGE_PATTERN.test(message.text())) onError(new Error(message.text()));
  });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
  await page.goto(previewUrl + path);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  return page;
}

/** Switches the app's connectivity through the dev menu. */
export async function setOnline(page: Page, isOnline: boolean) {
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('switch', { name: 'Online' }).setChecked(isOnline);
  await page.getByRole('button', { name: 'Close dev menu' }).click();
}
