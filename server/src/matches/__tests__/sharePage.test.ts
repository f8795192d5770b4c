import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { addParticipant } from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createMatch,
  createTeamMatchWithOpponent,
  updateMatch,
} from '../../../testing/factories/matches';
import { createPlayer } from '../../../testing/factories/players';
import { createStadium } from '../../../testing/factories/stadiums';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

function fetchSharePage(matchId: string) {
  return server.guest.get(`/share/matches/${matchId}`);
}

describe('GET /share/matches/:id', () => {
  it("links to the match's deep link", async () => {
    const { match } = await createGeneralMatchWithPlayer(server);

    expect((await fetchSharePage(match.id)).text).toContain(`href="nearpost://matches/${match.id}"`);
  });

  it('names both teams in the link preview', async () => {
    const { match } = await createTeamMatchWithOpponent(server);

    expect((await fetchSharePage(match.id)).text).toContain('"og:title" content="Marsh Rovers v Dockside"');
  });

  it('shows the current status', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    await updateMatch(host, match, { status: 'cancelled' });

    expect((await fetchSharePage(match.id)).text).toContain('Soccer · Cancelled');
  });

  it('contains no user id, nickname or notes', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { notes: 'Gate code 4711' });
    await addParticipant(host, player, match);

    const { text } = await fetchSharePage(match.id).expect(200);

    const privateValues = [host.id, host.nickname, player.id, player.nickname, match.notes];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it.each(['name', 'address'])("escapes the stadium's %s", async (field) => {
    const host = await createPlayer(server);
    const stadium = await createStadium(host, { [field]: 'Pitch "A" <b>' });
    const match = await createMatch(server, host, { stadiumId: stadium.id });

    const { text } = await fetchSharePage(match.id);

    expect(text).toContain('Pitch &#34;A&#34; &#60;b&#62;');
    expect(text).not.toContain('<b>');
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'abc'],
  ])('responds with a 404 page for %s id', async (_description, matchId) => {
    expect(await fetchSharePage(matchId)).toMatchObject({ status: 404, type: 'text/html' });
  });
});
