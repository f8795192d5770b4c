import sharp from 'sharp';

import { getSuccessBody } from '../../../testing/factories/responses';
import { createTeam } from '../../../testing/factories/teams';
import { identifyResource, type RouteCase } from './routeCase';

export const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .png()
  .toBuffer();

export const IMAGE_CASES: RouteCase[] = [
  { route: 'PUT /users/me/avatar', statuses: [401, 200, 200], buildRequest: () => ({ image }) },
  { route: 'DELETE /users/me/avatar', statuses: [401, 200, 200] },
  {
    route: 'PUT /teams/:id/logo',
    statuses: [401, 403, 200],
    buildRequest: async (owner) => ({ ...identifyResource(await createTeam(owner)), image }),
  },
  {
    route: 'DELETE /teams/:id/logo',
    statuses: [401, 403, 200],
    buildRequest: async (owner) => identifyResource(await createTeam(owner)),
  },
  {
    route: 'GET /images/:id',
    statuses: [200, 200, 200],
    async buildRequest(owner) {
      const upload = owner.api.put('/users/me/avatar').attach('image', image, 'image.png');
      const { avatarUrl } = await getSuccessBody<{ avatarUrl: string }>(upload);
      return { params: { id: avatarUrl.replace('/images/', '') } };
    },
  },
];
