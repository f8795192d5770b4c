import {
  type ActivityItem,
  type AuthResult,
  isActivityParticipant,
  type MatchSummary,
  type Page,
  type Sport,
} from '@nearpost/domain';

import { hasErrorStatus } from '@/api/errors';
import { createHttpClient } from '@/api/httpClient';

import { getTestCredentials } from '../server/demo/testLogins';
import { FULL_MATCH_SCRIPT, generateRecord, type MatchScript } from './generator/generateRecord';
import { generateSamples, type WatchSensors } from './generator/generateSamples';
import type { SimulatedWatch } from './simulatedWatch';

const DEMO_NICKNAME = 'Alex';

type DemoRecord = {
  /** Replaces the start of the match's id to form a stable record id, which seeds the samples. */
  idPrefix: string;
  sport: Sport;
  /** Among the player's finished matches of `sport`, newest first. */
  matchIndex: number;
  sensors: WatchSensors | null;
  script: MatchScript;
};

// prettier-ignore
const DEMO_RECORDS: DemoRecord[] = [
  {
    idPrefix: '0badf00d', sport: 'soccer', matchIndex: 1, sensors: { hasGps: true, hasHeartRateSensor: false },
    script: [['break', 2430], ['next_segment', 2900], ['assist', 3620], ['end', 5290]],
  },
  {
    idPrefix: '5eed0002', sport: 'futsal', matchIndex: 1, sensors: null,
    script: [['goal', 1260], ['break', 1630], ['next_segment', 1900], ['end', 3540]],
  },
  {
    idPrefix: '77777777', sport: 'soccer', matchIndex: 0, sensors: { hasGps: true, hasHeartRateSensor: true },
    script: FULL_MATCH_SCRIPT,
  },
  {
    idPrefix: 'a1b2c3d4', sport: 'futsal', matchIndex: 0, sensors: { hasGps: false, hasHeartRateSensor: true },
    script: [
      ['goal', 310], ['break', 760], ['resume', 950], ['assist', 1340], ['break', 1680],
      ['next_segment', 1980], ['goal', 2410], ['assist', 2890], ['goal', 3420], ['end', 3580],
    ],
  },
];

/** Signs in separately, so that it does not depend on the app's access token being current. */
async function signInAsDemoPlayer(apiUrl: string): Promise<AuthResult | null> {
  try {
    return await createHttpClient(apiUrl, null).post('/auth/login', getTestCredentials(DEMO_NICKNAME));
  } catch (error) {
    // An unseeded database has no demo player.
    if (hasErrorStatus(error, 401)) return null;
    throw error;
  }
}

async function fetchFinishedMatches(apiUrl: string, accessToken: string): Promise<MatchSummary[]> {
  const api = createHttpClient(apiUrl, {
    getAccessToken: () => accessToken,
    renewAccessToken: async () => accessToken,
  });
  const { items } = await api.get<Page<ActivityItem>>('/users/me/activity', { params: { period: 'past' } });
  return items
    .filter(isActivityParticipant)
    .map(({ match }) => match)
    .filter(({ status }) => status === 'finished');
}

async function addDemoRecords(watch: SimulatedWatch, apiUrl: string, ownerId: string): Promise<void> {
  const session = await signInAsDemoPlayer(apiUrl);
  // Nicknames are not unique.
  if (session?.user.id !== ownerId) return;

  const matches = await fetchFinishedMatches(apiUrl, session.accessToken);
  for (const { idPrefix, sport, matchIndex, sensors, script } of DEMO_RECORDS) {
    const match = matches.filter((candidate) => candidate.sport === sport)[matchIndex];
    if (!match) continue;

    const id = idPrefix + match.id.slice(idPrefix.length);
    const record = generateRecord({ id, matchId: match.id, script, startMs: Date.parse(match.startAt) });
    watch.addRecord({ record, ownerId, samples: sensors && generateSamples(record, sensors) });
  }
}

/** Puts the demo player's records on `watch` when they sign in. The phone ignores those that it already has. */
export function addDemoRecordsOnSignIn(watch: SimulatedWatch, apiUrl: string): void {
  watch.store.subscribe(({ context: { user } }, previousState) => {
    if (user?.nickname !== DEMO_NICKNAME || user.id === previousState.context.user?.id) return;
    addDemoRecords(watch, apiUrl, user.id).catch((error) =>
      console.warn('Could not add the demo records.', error),
    );
  });
}
