/** Builds a `LIKE` pattern that matches any value containing `text`, whose wildcards are escaped. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
