import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createDiscoveryRouter(_context: ServiceContext): Router {
  return Router();
}
