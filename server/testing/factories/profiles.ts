import { readFileSync } from 'node:fs';

import type { User } from '@nearpost/domain';

import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

export function uploadAvatar(player: TestPlayer) {
  const image = readFileSync(new URL('../../../mobile/assets/icon.png', import.meta.url));
  return getSuccessBody<User>(player.api.put('/users/me/avatar').attach('image', image, 'avatar.png'));
}
