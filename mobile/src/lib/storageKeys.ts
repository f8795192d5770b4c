/** Builds an AsyncStorage key that is scoped to one user, or to the guest when `userId` is null. */
export function buildStorageKey(userId: string | null, name: string): string {
  return `nearpost:v1:${userId ?? 'guest'}:${name}`;
}
