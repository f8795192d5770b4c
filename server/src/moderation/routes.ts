import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createModerationRouter(_context: ServiceContext): Router {
  return Router();
}
