import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createProfilesRouter(_context: ServiceContext): Router {
  return Router();
}
