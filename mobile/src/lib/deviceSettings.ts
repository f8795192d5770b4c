import { getCalendars, getLocales } from 'expo-localization';

/** Reuses the result of `read` until the running code yields, so a changed setting applies to the next render. */
function cacheUntilYield<Value>(read: () => Value): () => Value {
  let value: Value | undefined;
  return () => {
    if (value === undefined) {
      value = read();
      void Promise.resolve().then(() => {
        value = undefined;
      });
    }
    return value;
  };
}

// Each read is a synchronous native call, and one list formats hundreds of values.
export const getDeviceLocale = cacheUntilYield(() => getLocales()[0]);
export const getDeviceCalendar = cacheUntilYield(() => getCalendars()[0]);
