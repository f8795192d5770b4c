/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letters of the first two words, or the first two letters of a single word. */
export function getInitials(name: string): string {
  const [firstWord = [], secondWord] = name.split(' ').map((word) => Array.from(word));
  const letters = secondWord ? [firstWord[0], secondWord[0]] : firstWord.slice(0, 2);
  return letters.join('').toUpperCase();
}
