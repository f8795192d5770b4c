import type { Match } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { addParticipant } from '../../../../server/testing/factories/applications';
import { getLondonInstant } from '../../../../server/testing/factories/discovery';
import {
  createMatch,
  createTeamMatchWithOpponent,
  getMatchDetail,
} from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { enterText, pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { buildHostAgainValues } from '../formValues';
import { getUpcomingMatches, postMatch } from './formActions';

const server = setUpServer();

async function openFromManageMatch(host: TestPlayer, match: Match, actionName: RegExp) {
  await launchApp(server, { player: host, path: `/matches/${match.id}` });
  await pressButton('Manage match');
  await pressButton(actionName);
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Match updated');
}

describe('Edit Match', () => {
  it('saves a new time, and keeps the other fields', async () => {
    const host = await createPlayer(server);
    const match = await createMatch(server, host, { startAt: getLondonInstant(server, 2), feeNote: 'Free' });
    await openFromManageMatch(host, match, /^Edit match/);

    await enterText('Kick-off', '20:15');
    await saveChanges();

    expect(await getMatchDetail(host, match)).toMatchObject({
      startAt: getLondonInstant(server, 2, '20:15'),
      feeNote: 'Free',
      slots: match.slots,
    });
  });

  it('keeps position slots when only the capacity changes', async () => {
    const host = await createPlayer(server);
    const match = await createMatch(server, host, { capacity: 2, slots: [{ side: 'none', position: 'GK' }] });
    await openFromManageMatch(host, match, /^Edit match/);

    await pressButton('Increase spots');
    await saveChanges();

    expect((await getMatchDetail(host, match)).slots.map((slot) => slot.position)).toEqual([
      'GK',
      'ANY',
      'ANY',
    ]);
  });

  it('keeps the capacity when only a position slot is added', async () => {
    const host = await createPlayer(server);
    const match = await createMatch(server, host, { capacity: 10 });
    await openFromManageMatch(host, match, /^Edit match/);

    await pressButton('Increase Goalkeeper');
    await saveChanges();

    expect(await getMatchDetail(host, match)).toMatchObject({ capacity: 10, neededPositions: ['GK', 'ANY'] });
  });

  it('keeps the opponent’s slots when a home slot is added', async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'away', position: 'GK' }],
    });
    await openFromManageMatch(homeLeader, match, /^Edit match/);

    await pressButton('Increase home Forward');
    await saveChanges();

    expect((await getMatchDetail(homeLeader, match)).neededPositions).toEqual(['GK', 'FW']);
  });

  it('stores no draft when nothing was changed', async () => {
    const host = await createPlayer(server);
    await openFromManageMatch(host, await createMatch(server, host), /^Edit match/);
    await fireEventAsync(await screen.findByLabelText('Fee (optional)'), 'blur');

    await pressButton('Back');

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('editMatchDraft'));
  });

  it('disables the removal of a filled slot', async () => {
    const host = await createPlayer(server);
    const match = await createMatch(server, host, { capacity: 1, slots: [{ side: 'none', position: 'GK' }] });
    await addParticipant(host, await createPlayer(server), match);

    await openFromManageMatch(host, match, /^Edit match/);

    expect(await screen.findByRole('button', { name: 'Decrease Goalkeeper' })).toBeDisabled();
  });
});

describe('Host again', () => {
  it('posts a copy of the match a week later', async () => {
    const host = await createPlayer(server);
    const match = await createMatch(server, host, {
      startAt: getLondonInstant(server, 1),
      capacity: 6,
      feeNote: 'Free',
    });
    await openFromManageMatch(host, match, /^Host again/);

    await postMatch();

    expect(await getUpcomingMatches(host)).toMatchObject([
      { id: match.id },
      { startAt: getLondonInstant(server, 8), stadiumId: match.stadiumId, capacity: 6, feeNote: 'Free' },
    ]);
  });

  it.each([
    ['keeps the local time across a daylight saving change', '2027-03-24T21:00:00Z', '2027-03-31'],
    ['skips the weeks that have passed', '2027-04-08T12:00:00Z', '2027-04-14'],
  ])('%s', async (_title, now, expectedDate) => {
    const match = await createMatch(server, await createPlayer(server));

    const values = buildHostAgainValues({ ...match, startAt: '2027-03-24T19:00:00Z' }, new Date(now));

    expect(values).toMatchObject({ date: expectedDate, time: '19:00' });
  });
});
