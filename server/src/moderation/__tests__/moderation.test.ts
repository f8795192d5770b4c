import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { runScript } from '../../../testing/entryPoints';
import { addParticipant } from '../../../testing/factories/applications';
import { getMessageBodies, sendMessage } from '../../../testing/factories/chat';
import { createMatch } from '../../../testing/factories/matches';
import { getNotifications } from '../../../testing/factories/notifications';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { uploadAvatar, uploadLogo } from '../../../testing/factories/profiles';
import { createTeam, getTeamDetail } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { runOperatorCommand } from '../index';
import { OPERATOR_ACTIONS } from '../operatorActions';

const server = await setUpTestServer();
let reporter: TestPlayer;
let offender: TestPlayer;

beforeEach(async () => {
  [reporter, offender] = await Promise.all([
    createPlayer(server),
    createPlayer(server, { nickname: 'Owen' }),
  ]);
});

const runCommand = (...commandArguments: string[]) => runOperatorCommand(server.context, commandArguments);
const listReports = async () => (await runCommand('list')).output;

function sendReport(overrides = {}, sender = reporter) {
  const report = { targetType: 'player', targetId: offender.id, reason: 'harassment', ...overrides };
  return sender.api.post('/abuse-reports').send(report);
}

async function createOffendingMessage() {
  const match = await createMatch(server, reporter);
  await addParticipant(reporter, offender, match);
  return sendMessage(server, offender, match.id, 'Insult');
}

describe('POST /abuse-reports', () => {
  it('keeps the nickname that a player had when reported', async () => {
    await sendReport();
    await offender.api.patch('/users/me').send({ nickname: 'Renamed' });

    expect(await listReports()).toContain(`player    ${offender.id} "Owen"`);
  });

  it('attributes a team to its leader', async () => {
    const team = await createTeam(offender, { name: 'Dockside' });

    await sendReport({ targetType: 'team', targetId: team.id });

    expect(await listReports()).toContain(`${team.id} "Dockside"\n  account   ${offender.id}`);
  });

  it('attributes a message to its sender', async () => {
    const message = await createOffendingMessage();

    await sendReport({ targetType: 'message', targetId: message.id });

    expect(await listReports()).toContain(`${message.id} "Insult"\n  account   ${offender.id}`);
  });

  it('responds 404 for a message that the reporter cannot read', async () => {
    const message = await createOffendingMessage();

    const response = await sendReport(
      { targetType: 'message', targetId: message.id },
      await createPlayer(server),
    );

    expect(response.status).toBe(404);
  });

  it.each(['player', 'team', 'message'])('responds 404 for an unknown %s', async (targetType) => {
    expect((await sendReport({ targetType, targetId: randomUUID() })).status).toBe(404);
  });

  it('stores one report for a retried request', async () => {
    await sendReport().expect(204);
    await sendReport().expect(204);

    expect(await listReports()).toContain('Open reports: 1 ');
  });

  it('requires details for the reason other', async () => {
    expect((await sendReport({ reason: 'other' })).body.error.fields).toHaveProperty('details');
  });

  it('refuses a report about the caller', async () => {
    expect((await sendReport({ targetId: reporter.id })).body.error.code).toBe('self_report');
  });
});

describe('operator command', () => {
  it('runs as npm run moderate with only DATABASE_URL', async () => {
    await sendReport();

    const result = await runScript('moderate', { DATABASE_URL: server.databaseUrl }, ['list']);

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Open reports: 1 ') });
  });

  it('list escapes line breaks in details', async () => {
    await sendReport({ details: 'first\nsecond' });

    expect(await listReports()).toContain(String.raw`"first\nsecond"`);
  });

  it('resolve removes a report from the list', async () => {
    await sendReport();
    const [, reportId] = (await listReports()).match(/^report (\S+)/)!;

    await runCommand('resolve', reportId);

    expect(await listReports()).toBe('Open reports: 0 (0 shown)');
  });

  it('remove-message deletes the message from the chat history', async () => {
    const message = await createOffendingMessage();

    await runCommand('remove-message', message.id);

    expect(await getMessageBodies(reporter, message.matchId)).toEqual([]);
  });

  it('list shows the address of a reported avatar', async () => {
    const { avatarUrl } = await uploadAvatar(offender);

    await sendReport();

    expect(await listReports()).toContain(`image     ${avatarUrl}`);
  });

  it('remove-avatar deletes the image', async () => {
    const { avatarUrl } = await uploadAvatar(offender);

    await runCommand('remove-avatar', offender.id);

    expect((await server.guest.get(avatarUrl!)).status).toBe(404);
  });

  it('reset-nickname replaces the nickname', async () => {
    await runCommand('reset-nickname', offender.id);

    expect((await reporter.api.get(`/users/${offender.id}`)).body.nickname).toBe('New player');
  });

  it('reset-nickname deletes the notifications that quote the nickname', async () => {
    await createOffendingMessage();

    await runCommand('reset-nickname', offender.id);

    expect(await getNotifications(reporter)).toEqual([]);
  });

  it('remove-logo deletes the image', async () => {
    const { id, logoUrl } = await uploadLogo(offender, await createTeam(offender));

    await runCommand('remove-logo', id);

    expect((await server.guest.get(logoUrl!)).status).toBe(404);
  });

  it('reset-team-name replaces the name', async () => {
    const team = await createTeam(offender);

    await runCommand('reset-team-name', team.id);

    expect((await getTeamDetail(reporter, team)).name).toBe('Unnamed team');
  });

  it.each(OPERATOR_ACTIONS.map(({ name }) => name))('%s exits with 1 for an unknown id', async (name) => {
    expect((await runCommand(name, randomUUID())).exitCode).toBe(1);
  });

  it.each([[[]], [['suspend']], [['suspend', 'not-an-id']], [['ban', 'all']]])(
    'prints the usage for %j',
    async (commandArguments) => {
      expect(await runCommand(...commandArguments)).toEqual({
        exitCode: 2,
        output: expect.stringMatching(/^Usage:/),
      });
    },
  );
});
