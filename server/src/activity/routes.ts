import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createActivityRouter(_context: ServiceContext): Router {
  return Router();
}
