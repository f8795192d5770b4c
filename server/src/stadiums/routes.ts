import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createStadiumsRouter(_context: ServiceContext): Router {
  return Router();
}
