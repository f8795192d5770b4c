export const sessionKeys = {
  currentUser: ['session', 'currentUser'] as const,
  storedValue: (name: string) => ['session', 'storedValue', name] as const,
};
