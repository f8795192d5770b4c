import { useAppQuery } from '@/api/useAppQuery';

import { fetchCurrentUser } from '../api';
import { sessionKeys } from '../queryKeys';
import { useSession } from '../sessionContext';

/** Keeps the session's user equal to the server's, which another phone or a team action can change. */
export function UserRefresher(): null {
  const { api, manager } = useSession();

  useAppQuery({
    queryKey: sessionKeys.currentUser,
    meta: { isPersisted: false },
    async queryFn({ signal }) {
      const user = await fetchCurrentUser(api, signal);
      await manager.setUser(user);
      return user;
    },
  });
  return null;
}
