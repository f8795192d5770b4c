import type { PlayerProfile, User } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';
import { uploadImage } from '@/images';
import type { PickedImage } from '@/services';

export function fetchPlayerProfile(api: HttpClient, userId: string): Promise<PlayerProfile> {
  return api.get(`/users/${userId}`);
}

/** Removes the avatar when `image` is null. */
export function replaceAvatar(api: HttpClient, image: PickedImage | null): Promise<User> {
  return image ? uploadImage(api, '/users/me/avatar', image) : api.delete('/users/me/avatar');
}
