import { expect } from 'vitest';

// Installed apps read these fields. A response may gain fields, but must keep these.

const STRING = expect.any(String);
const NUMBER = expect.any(Number);
const BOOLEAN = expect.any(Boolean);
const NULLABLE_STRING = expect.toBeOneOf([null, STRING]);
const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

export const USER = {
  id: STRING,
  nickname: STRING,
  positions: expect.any(Array),
  homeRegion: NULLABLE_STRING,
  isFreeAgent: BOOLEAN,
  avatarUrl: NULLABLE_STRING,
  healthSyncConsent: BOOLEAN,
  createdAt: INSTANT,
};
export const TOKENS = { accessToken: STRING, refreshToken: STRING };

export const STADIUM = {
  id: STRING,
  name: STRING,
  address: STRING,
  lat: NUMBER,
  lng: NUMBER,
  region: STRING,
  timeZone: STRING,
};
export const MATCH_SUMMARY = {
  id: STRING,
  type: STRING,
  sport: STRING,
  stadiumId: STRING,
  stadium: STADIUM,
  startAt: INSTANT,
  durationMin: NUMBER,
  capacity: NUMBER,
  openSlotCount: NUMBER,
  status: STRING,
};
export const MATCH = {
  ...MATCH_SUMMARY,
  hostUserId: STRING,
  homeTeamId: NULLABLE_STRING,
  awayTeamId: NULLABLE_STRING,
  notes: STRING,
  slots: expect.any(Array),
  actions: expect.any(Object),
};
export const SLOT = {
  id: STRING,
  matchId: STRING,
  side: STRING,
  position: STRING,
  isMercenary: BOOLEAN,
  filledBy: NULLABLE_STRING,
};
export const APPLICATION = {
  id: STRING,
  matchId: STRING,
  userId: STRING,
  slotId: NULLABLE_STRING,
  kind: STRING,
  createdAt: INSTANT,
};
export const FORMATION = { id: STRING, matchId: STRING, teamId: STRING, updatedAt: INSTANT };
export const CHAT_MESSAGE = { id: STRING, matchId: STRING, senderId: STRING, body: STRING, sentAt: INSTANT };
export const NOTIFICATION = {
  id: STRING,
  userId: STRING,
  kind: STRING,
  refId: STRING,
  read: BOOLEAN,
  createdAt: INSTANT,
};

export const TEAM = {
  id: STRING,
  name: STRING,
  sport: STRING,
  region: STRING,
  leaderId: STRING,
  isOpen: BOOLEAN,
  logoUrl: NULLABLE_STRING,
  createdAt: INSTANT,
};
export const TEAM_MEMBER = { teamId: STRING, userId: STRING, role: STRING, joinedAt: INSTANT };
export const TEAM_APPLICATION = { id: STRING, teamId: STRING, userId: STRING, createdAt: INSTANT };
export const OFFER = {
  id: STRING,
  teamId: STRING,
  userId: STRING,
  position: STRING,
  message: STRING,
  expiresAt: INSTANT,
};

export const RECORD = {
  id: STRING,
  matchId: NULLABLE_STRING,
  userId: STRING,
  source: STRING,
  startedAt: INSTANT,
  endedAt: INSTANT,
  segments: [{ index: NUMBER, startAt: INSTANT, endAt: INSTANT }],
  events: expect.arrayContaining([{ type: STRING, at: INSTANT, segmentIndex: NUMBER }]),
  syncState: STRING,
  healthIncluded: BOOLEAN,
};

export function buildPageShape(...items: object[]) {
  return { items, nextCursor: null };
}
