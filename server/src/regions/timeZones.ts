/**
 * Returns one name for all aliases of a time zone, such as Asia/Calcutta and Asia/Kolkata.
 * Returns `timeZone` itself if it is unknown to this Node version.
 */
export function canonicalizeTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return timeZone;
  }
}
