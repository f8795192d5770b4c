import { getDeviceCalendar, getDeviceLocale } from './deviceSettings';

const DATE_STYLES = {
  /** Sat */
  weekday: { weekday: 'short' },
  /** Jan */
  month: { month: 'short' },
  /** 9 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Sat 9 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 9 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const { languageTag } = getDeviceLocale();
  const key = languageTag + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
  formatters.set(key, formatter);
  return formatter;
}

export function getDeviceTimeZone(): string {
  return getDeviceCalendar().timeZone ?? 'UTC';
}

export function formatDate(instant: Date | string, style: DateStyle, timeZone = getDeviceTimeZone()): string {
  return getFormatter({ ...DATE_STYLES[style], timeZone }).format(new Date(instant));
}

/** Formats a `YYYY-MM-DD` date. */
export function formatLocalDate(localDate: string, style: DateStyle): string {
  return formatDate(`${localDate}T12:00:00Z`, style, 'UTC');
}

/** Follows the device's 12-hour or 24-hour setting. */
export function formatTime(instant: Date | string, timeZone = getDeviceTimeZone()): string {
  const hourOptions: Intl.DateTimeFormatOptions =
    getDeviceCalendar().uses24hourClock === false
      ? { hour: 'numeric', hourCycle: 'h12' }
      : { hour: '2-digit', hourCycle: 'h23' };
  return getFormatter({ ...hourOptions, minute: '2-digit', timeZone }).format(new Date(instant));
}

/** For example "Sat 9 Jan, 19:00", in the device's time zone. */
export function formatDateTime(instant: string): string {
  return `${formatDate(instant, 'medium')}, ${formatTime(instant)}`;
}

/** Returns a label such as "Seoul time", or null when the device's clock shows the same time at `instant`. */
export function getTimeZoneLabel(instant: Date | string, timeZone: string): string | null {
  if (formatTime(instant, timeZone) === formatTime(instant)) return null;
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}
