import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createRostersRouter(_context: ServiceContext): Router {
  return Router();
}
