import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createRecruitmentRouter(_context: ServiceContext): Router {
  return Router();
}
