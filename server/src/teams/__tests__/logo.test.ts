import { MAX_IMAGE_BYTES, type Team, type TeamDetail } from '@nearpost/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import type { TestPlayer } from '../../../testing/factories/players';
import { getSuccessBody } from '../../../testing/factories/responses';
import { createTeamWithLeader, sendTeamDisbanding } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const PHOTO = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

function putLogo(leader: TestPlayer, team: Team, content: Buffer = PHOTO) {
  return leader.api.put(`/teams/${team.id}/logo`).attach('image', content, 'photo.jpg');
}

async function createTeamWithLogo() {
  const { leader, team } = await createTeamWithLeader(server);
  const { logoUrl } = await getSuccessBody<TeamDetail>(putLogo(leader, team));
  return { leader, team, logoUrl: String(logoUrl) };
}

describe('team logo', () => {
  it('is served to guests as an immutable WebP', async () => {
    const { logoUrl } = await createTeamWithLogo();

    const response = await server.guest.get(logoUrl);

    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('is deleted when another replaces it', async () => {
    const { leader, team, logoUrl } = await createTeamWithLogo();

    await putLogo(leader, team).expect(200);

    expect((await server.guest.get(logoUrl)).status).toBe(404);
  });

  it('is deleted when the leader removes it', async () => {
    const { leader, team, logoUrl } = await createTeamWithLogo();

    const response = await leader.api.delete(`/teams/${team.id}/logo`);

    expect(response.body.logoUrl).toBeNull();
    expect((await server.guest.get(logoUrl)).status).toBe(404);
  });

  it('is deleted when the team disbands', async () => {
    const { leader, team, logoUrl } = await createTeamWithLogo();

    await sendTeamDisbanding(leader, team);

    expect((await server.guest.get(logoUrl)).status).toBe(404);
  });

  it('is kept when the new file is not an image', async () => {
    const { leader, team, logoUrl } = await createTeamWithLogo();

    const response = await putLogo(leader, team, Buffer.from('not an image'));

    expect(response.status).toBe(400);
    expect((await server.guest.get(logoUrl)).status).toBe(200);
  });

  it('refuses a file over 10 MB', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    const response = await putLogo(leader, team, Buffer.alloc(MAX_IMAGE_BYTES + 1));

    expect(response.status).toBe(413);
    expect(response.body.error.message).toContain('10 MB');
  });

  it.each([
    ['no file', 'application/json', '{}'],
    ['a multipart type without a boundary', 'multipart/form-data', 'x'],
    ['a truncated multipart body', 'multipart/form-data; boundary=b', '--b\r\n'],
  ])('responds with 400 to a request with %s', async (_description, contentType, body) => {
    const { leader, team } = await createTeamWithLeader(server);

    const response = await leader.api.put(`/teams/${team.id}/logo`).type(contentType).send(body);

    expect(response.status).toBe(400);
  });
});
