import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createTeamsRouter(_context: ServiceContext): Router {
  return Router();
}
