import { MINUTE_MS } from '@nearpost/domain';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

/** The device's time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useForegroundEffect(() => setNow(new Date()));
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return now;
}
