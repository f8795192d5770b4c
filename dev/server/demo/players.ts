import type { Position, User } from '@nearpost/domain';

import { registerUser } from '../../../server/src/auth';
import type { ServiceContext } from '../../../server/src/context';
import { updateUser } from '../../../server/src/users';
import { DEMO_REGION_ID, getTestCredentials } from './testLogins';

// prettier-ignore
const POSITIONS_BY_NICKNAME = {
  // Without a team
  Alex: ['MF', 'FW'], Priya: ['MF'], Hana: ['DF'], Owen: ['FW'], Bea: ['GK'], Callum: ['DF', 'MF'],
  // Free agents
  Theo: ['GK', 'MF'], Zara: ['FW'], Mateo: ['DF'], Ingrid: ['GK'], Jun: ['MF', 'FW'], Femi: ['DF', 'MF'],
  // Marsh Rovers
  Sam: ['DF'], Amara: ['MF'], Mina: ['GK'], Idris: ['DF'], Noor: ['DF'], Kofi: ['DF', 'MF'],
  Luca: ['MF'], Elena: ['MF'], Ravi: ['MF', 'FW'], Jonas: ['FW'], Yusuf: ['FW'],
  // Dockside
  Diego: ['FW'], Freya: ['MF'], Tariq: ['DF'], Oscar: ['DF'], Leila: ['MF'], Marek: ['GK'],
  // Other teams
  Grace: ['MF'], Hugo: ['DF'], Imani: ['FW'], Kenji: ['MF'], Rosa: ['GK'], Viktor: ['DF'],
  Wren: ['FW'], Nico: ['MF'], Aisha: ['DF'], Finn: ['GK'],
} satisfies Record<string, Position[]>;

const FREE_AGENT_NICKNAMES = ['Theo', 'Zara', 'Mateo', 'Ingrid', 'Jun', 'Femi'];

export type DemoNickname = keyof typeof POSITIONS_BY_NICKNAME;
export type DemoPlayers = Record<DemoNickname, User>;

export async function seedPlayers(context: ServiceContext): Promise<DemoPlayers> {
  const entries = Object.entries(POSITIONS_BY_NICKNAME).map(async ([nickname, positions]) => {
    const { user } = await registerUser(context, getTestCredentials(nickname));
    const isFreeAgent = FREE_AGENT_NICKNAMES.includes(nickname);
    return [
      nickname,
      await updateUser(context, user.id, { nickname, positions, isFreeAgent, homeRegion: DEMO_REGION_ID }),
    ];
  });
  return Object.fromEntries(await Promise.all(entries));
}
