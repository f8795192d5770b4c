import { listPlacements } from '@nearpost/domain';

import type { ServiceContext } from '../../../server/src/context';
import { saveFormation } from '../../../server/src/formations';
import type { DemoNickname } from './players';
import type { DemoData } from './seedDemoData';

const LINES: (DemoNickname | null)[][] = [
  ['Mina'],
  ['Sam', 'Idris', null, 'Noor'],
  ['Amara', 'Theo', 'Luca', null],
  ['Jonas', null],
];

export async function seedFormations(context: ServiceContext, { players, matches }: DemoData): Promise<void> {
  const userIds = LINES.flat().map((nickname) => nickname && players[nickname].id);
  const preset = '4-4-2';
  await saveFormation(context, players.Sam.id, matches.roversVersusDockside.id, {
    preset,
    placements: listPlacements({ preset, userIds }),
  });
}
