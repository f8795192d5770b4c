import type { User, UserUpdate } from '@nearpost/domain';

import type { ServiceContext } from '../context';
import { assertRegionExists } from '../regions';
import { updateUserColumns } from './queries';

export async function updateUser(context: ServiceContext, userId: string, update: UserUpdate): Promise<User> {
  if (update.homeRegion) assertRegionExists(update.homeRegion, 'homeRegion');
  return updateUserColumns(context.pool, userId, update, context.clock.now());
}
