import { readFileSync } from 'node:fs';

import type { Team, TeamDetail, User } from '@nearpost/domain';

import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

function uploadImage<Body>(player: TestPlayer, path: string) {
  const image = readFileSync(new URL('../../../mobile/assets/icon.png', import.meta.url));
  return getSuccessBody<Body>(player.api.put(path).attach('image', image, 'image.png'));
}

export function uploadAvatar(player: TestPlayer) {
  return uploadImage<User>(player, '/users/me/avatar');
}

export function uploadLogo(leader: TestPlayer, team: Team) {
  return uploadImage<TeamDetail>(leader, `/teams/${team.id}/logo`);
}
