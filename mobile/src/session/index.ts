export { fetchCurrentUser, updateCurrentUser } from './api';
export { useApi, useCurrentUser, useSession } from './sessionContext';
export { SessionProvider } from './components/SessionProvider';
export { useDraftAutosave } from './useDraftAutosave';
export { type StoredValue, useStoredValue } from './useStoredValue';
export { useUpdateUser } from './useUpdateUser';
