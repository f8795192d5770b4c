import type { ReactNode } from 'react';

import { RegionGate } from '../components/RegionGate';
import { StadiumMap } from '../components/StadiumMap';

export function MapScreen(): ReactNode {
  return <RegionGate>{(region) => <StadiumMap region={region} />}</RegionGate>;
}
