import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createFormationsRouter(_context: ServiceContext): Router {
  return Router();
}
