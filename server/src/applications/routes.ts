import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createApplicationsRouter(_context: ServiceContext): Router {
  return Router();
}
