import { HOUR_MS } from '@nearpost/domain';
import { expect, it } from 'vitest';

import { addParticipant, setApplicationStatus } from '../../../testing/factories/applications';
import { sendMessage } from '../../../testing/factories/chat';
import { buildFormationInput, saveFormation } from '../../../testing/factories/formations';
import {
  createMatch,
  createTeamMatch,
  getInstantAfter,
  updateMatch,
} from '../../../testing/factories/matches';
import {
  blockPlayer,
  createPlayer,
  deleteAccount,
  type TestPlayer,
} from '../../../testing/factories/players';
import { uploadAvatar } from '../../../testing/factories/profiles';
import { createRecord, createRecordWithSamples } from '../../../testing/factories/records';
import {
  applyToTeam,
  createRecruitPost,
  patchOffer,
  patchTeamApplication,
  sendOffer,
} from '../../../testing/factories/recruitment';
import { createSocialGrant } from '../../../testing/factories/socialAuth';
import {
  addTeamMember,
  createTeam,
  createTeamWithMember,
  sendLeadershipTransfer,
  sendMemberRemoval,
} from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer({ hasIdentityProvider: true });

/** These keep referencing the anonymized row, so that past matches and disbanded teams stay valid. */
const RETAINED_REFERENCES = [
  'applications.user_id',
  'matches.host_user_id',
  'offers.author_id',
  'slots.filled_by',
  'teams.leader_id',
];

/** The user's nickname, and the content of every text that they write. */
const PERSONAL_TEXT = 'Zebedee';

/** Counts the rows that reference `userId`, for each foreign key to `users` in the schema. */
async function countReferences(userId: string) {
  const { rows: foreignKeys } = await server.pool.query(
    `SELECT conrelid::regclass::text AS "tableName", attname AS "columnName"
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE contype = 'f' AND confrelid = 'users'::regclass
     ORDER BY 1, 2`,
  );
  return Promise.all(
    foreignKeys.map(async ({ tableName, columnName }) => {
      const { rowCount } = await server.pool.query(`SELECT FROM ${tableName} WHERE ${columnName} = $1`, [
        userId,
      ]);
      return { name: `${tableName}.${columnName}`, rowCount };
    }),
  );
}

async function findTablesContaining(text: string) {
  const { rows: tables } = await server.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const statements = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name FROM ${tablename} t WHERE strpos(lower(t::text), lower($1)) > 0`,
  );
  return (await server.pool.query(statements.join(' UNION '), [text])).rows.map((row) => row.name);
}

async function addMatchActivity(user: TestPlayer, host: TestPlayer) {
  const hostedMatch = await createMatch(server, user, { notes: PERSONAL_TEXT });
  await addParticipant(user, host, hostedMatch);
  await updateMatch(user, hostedMatch, { feeNote: PERSONAL_TEXT });

  const application = await addParticipant(host, user, await createMatch(server, host));
  await setApplicationStatus(user, application, 'withdrawn');

  const pastMatch = await createMatch(server, host, { startAt: getInstantAfter(server, HOUR_MS) });
  await addParticipant(host, user, pastMatch);
  await sendMessage(server, user, pastMatch.id, PERSONAL_TEXT);
  server.clock.advanceTime(3 * HOUR_MS);
}

/** Applies to, joins, leads and leaves a team, whose members are notified of each step by name. */
async function addFormerTeam(user: TestPlayer) {
  const { leader, team } = await createTeamWithMember(server);
  await patchTeamApplication(user, await applyToTeam(user, team), 'withdrawn').expect(200);
  await patchOffer(user, await sendOffer(leader, team, user), 'accepted').expect(200);
  await sendLeadershipTransfer(leader, team, user).expect(200);
  await sendLeadershipTransfer(user, team, leader).expect(200);
  await sendMemberRemoval(user, team, user).expect(204);
  await user.api.patch('/users/me').send({ isFreeAgent: true }).expect(200);
}

async function addTeamActivity(user: TestPlayer, otherLeader: TestPlayer) {
  const otherTeam = await createTeam(otherLeader);
  await sendOffer(otherLeader, await createTeam(otherLeader, { sport: 'futsal' }), user);
  await applyToTeam(user, otherTeam);

  await createTeam(user, { sport: 'futsal' });
  const team = await createTeam(user);
  await addTeamMember(server, team, await createPlayer(server));
  await createRecruitPost(user, team, { message: PERSONAL_TEXT });
  await sendOffer(user, team, await createPlayer(server, { isFreeAgent: true }), { message: PERSONAL_TEXT });
  const teamMatch = await createTeamMatch(server, user, team, {
    notes: PERSONAL_TEXT,
    feeNote: PERSONAL_TEXT,
  });
  await saveFormation(user, teamMatch, buildFormationInput([user]));
}

async function blockAndReportPlayer(actor: TestPlayer, target: TestPlayer) {
  const report = { targetType: 'player', targetId: target.id, reason: 'other', details: PERSONAL_TEXT };
  await actor.api.post('/abuse-reports').send(report).expect(204);
  await blockPlayer(actor, target);
}

async function createUserInEveryTable() {
  const user = await createPlayer(server, {
    nickname: PERSONAL_TEXT,
    isFreeAgent: true,
    healthSyncConsent: true,
  });
  const otherUser = await createPlayer(server);
  await addMatchActivity(user, otherUser);
  await addFormerTeam(user);
  await addTeamActivity(user, otherUser);
  await blockAndReportPlayer(user, otherUser);
  await blockAndReportPlayer(otherUser, user);
  await uploadAvatar(user);
  await createRecordWithSamples(user);
  await user.api.delete(`/records/${(await createRecord(user)).id}`);
  await server.guest.post('/auth/password-reset').send({ email: user.email });
  await createSocialGrant(server, { email: user.email });
  await server.pool.query(`INSERT INTO social_identities VALUES ('issuer', 'subject', $1)`, [user.id]);
  return user;
}

it('has a fixture row for every foreign key to users', async () => {
  const user = await createUserInEveryTable();

  const references = await countReferences(user.id);

  expect(references.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
});

it('leaves only the retained references to the user', async () => {
  const user = await createUserInEveryTable();

  await deleteAccount(user);

  const references = await countReferences(user.id);
  expect(references.filter(({ rowCount }) => rowCount !== 0).map(({ name }) => name)).toEqual(
    RETAINED_REFERENCES,
  );
});

it('leaves the email, nickname and texts of the user in no table', async () => {
  const user = await createUserInEveryTable();

  await deleteAccount(user);

  expect([
    ...(await findTablesContaining(PERSONAL_TEXT)),
    ...(await findTablesContaining(user.email)),
  ]).toEqual([]);
});

it('erases the images, samples and reset code, which have no foreign key to users', async () => {
  await deleteAccount(await createUserInEveryTable());

  const { rows } = await server.pool.query(
    `SELECT 'images' FROM images UNION SELECT 'record_samples' FROM record_samples
     UNION SELECT 'password_resets' FROM password_resets`,
  );

  expect(rows).toEqual([]);
});
