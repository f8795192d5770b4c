export const DEMO_REGION_ID = '2643743';
export const TEST_PASSWORD = 'nearpost-dev';

/** The demo players that the dev menu offers, one per role. Every demo player has the same password. */
export const TEST_LOGINS = [
  { nickname: 'Alex', role: 'Player without a team' },
  { nickname: 'Priya', role: 'Match host' },
  { nickname: 'Sam', role: 'Leader of Marsh Rovers' },
  { nickname: 'Amara', role: 'Member of Marsh Rovers' },
  { nickname: 'Diego', role: 'Leader of Dockside' },
  { nickname: 'Theo', role: 'Mercenary and free agent' },
] as const;

export function getTestCredentials(nickname: string): { email: string; password: string } {
  return { email: `${nickname.toLowerCase()}@nearpost.test`, password: TEST_PASSWORD };
}
