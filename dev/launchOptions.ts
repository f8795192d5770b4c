import type { LocationPermission } from '@/services';

/** Set on `globalThis` by the end-to-end tests, before the preview loads. */
export type LaunchOptions = { apiUrl?: string; locationPermission?: LocationPermission };

export const launchOptions: LaunchOptions =
  (globalThis as { nearpostLaunchOptions?: LaunchOptions }).nearpostLaunchOptions ?? {};
