import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

type ClientId = { id: string; renewId(): void };

/** The id of a resource to create. It is stable until `renewId`, so that a retry creates no duplicate. */
export function useClientId(): ClientId {
  const [id, setId] = useState(() => randomUUID());
  return { id, renewId: () => setId(randomUUID()) };
}
