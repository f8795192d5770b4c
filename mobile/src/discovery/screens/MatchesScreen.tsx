import type { ReactNode } from 'react';

import { RegionGate } from '../components/RegionGate';
import { RegionMatches } from '../components/RegionMatches';

export function MatchesScreen(): ReactNode {
  return <RegionGate>{(region) => <RegionMatches region={region} />}</RegionGate>;
}
