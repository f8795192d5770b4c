import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createMatchesRouter(_context: ServiceContext): Router {
  return Router();
}
