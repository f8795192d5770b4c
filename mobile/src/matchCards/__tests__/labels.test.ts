import type { MatchSummary } from '@nearpost/domain';

import { getAvailability } from '../labels';

const MORNING = new Date('2027-03-06T09:00:00Z');
const GENERAL_MATCH = {
  type: 'general',
  sport: 'soccer',
  status: 'open',
  startAt: '2027-03-06T19:00:00.000Z',
  endAt: '2027-03-06T20:00:00.000Z',
  openSlotCount: 2,
  neededPositions: ['GK', 'DF'],
  isAcceptingApplications: true,
} as MatchSummary;
const WITH_OPPONENT = { type: 'team', awayTeam: { name: 'Dockside' } } as Partial<MatchSummary>;

describe('getAvailability', () => {
  it.each<[string, Partial<MatchSummary>]>([
    ['1 spot left', { openSlotCount: 1 }],
    ['2 spots left', { status: 'confirmed' }],
    ['Full', { status: 'full', openSlotCount: 0 }],
    ['Applications closed', { isAcceptingApplications: false }],
    ['Needs opponent', { type: 'team', openSlotCount: 0 }],
    ['Opponent, GK, DF needed', { type: 'team' }],
    ['GK, DF needed', WITH_OPPONENT],
    ['GK, Fixo needed', { ...WITH_OPPONENT, sport: 'futsal' }],
    ['2 players needed', { ...WITH_OPPONENT, neededPositions: ['ANY'] }],
    ['Finished 3–1', { status: 'finished', score: { home: 3, away: 1 } }],
  ])('returns "%s"', (expectedLabel, overrides) => {
    expect(getAvailability({ ...GENERAL_MATCH, ...overrides }, MORNING).label).toBe(expectedLabel);
  });

  it.each([
    ['18:30', 'Applications closed'],
    ['19:00', 'In progress'],
    ['20:00', 'Finished'],
  ])('advances a cached open match at %s to "%s"', (time, expectedLabel) => {
    expect(getAvailability(GENERAL_MATCH, new Date(`2027-03-06T${time}:00Z`)).label).toBe(expectedLabel);
  });
});
