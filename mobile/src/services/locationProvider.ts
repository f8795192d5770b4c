import type { Coordinates } from '@nearpost/domain';

/** `blocked` means that the system no longer prompts: only the Settings app can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type LocationProvider = {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  /** May reject or never settle, for example indoors. */
  getCurrentPosition(): Promise<Coordinates>;
};
