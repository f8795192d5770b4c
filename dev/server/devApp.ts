import cors from 'cors';
import express, { type Express } from 'express';

import type { ServiceContext } from '../../server/src/context';
import { createApp } from '../../server/src/createApp';

/** The production app with CORS, which only the browser preview needs. */
export function createDevApp(context: ServiceContext): Express {
  return express().use(cors({ maxAge: 3600 }), createApp(context));
}
