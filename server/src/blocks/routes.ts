import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createBlocksRouter(_context: ServiceContext): Router {
  return Router();
}
