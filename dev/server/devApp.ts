import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';

import type { ServiceContext } from '../../server/src/context';
import { createApp } from '../../server/src/createApp';
import { CALLBACK_PATH } from '../../server/src/socialAuth';

/** The preview's sign-in popup returns its result through `window.opener`, which this header would clear. */
const omitOpenerPolicy: RequestHandler = (_request, response, next) => {
  const setHeader = response.setHeader.bind(response);
  response.setHeader = (name, value) =>
    name === 'Cross-Origin-Opener-Policy' ? response : setHeader(name, value);
  next();
};

/** The production app with the cross-origin access that only the browser preview needs. */
export function createDevApp(context: ServiceContext): Express {
  return express()
    .use(cors({ maxAge: 3600 }))
    .use(CALLBACK_PATH, omitOpenerPolicy)
    .use(createApp(context));
}
