import { promisify } from 'node:util';

import {
  idParamsSchema,
  linkRecordSchema,
  pageQuerySchema,
  recordUploadSchema,
  sampleSeriesSchema,
  sampleUploadOptionsSchema,
} from '@nearpost/domain';
import { json, Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { getRecord } from './queries';
import { getSamples } from './sampleQueries';
import { deleteAllSamples, deleteRecordSamples, uploadSamples } from './sampleService';
import { computeRecordChecksum, createRecord, deleteRecord, linkRecord, listRecords } from './service';

// Handlers call these after authentication, so that a guest cannot make the server parse 4 MB.
const readRecordBody = promisify(json({ limit: '100kb' }));
const readSamplesBody = promisify(json({ limit: '4mb' }));

export function createRecordsRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/records', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await readRecordBody(request, response);
    response.status(201).json(await createRecord(context, userId, recordUploadSchema.parse(request.body)));
  });

  router.get('/records', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listRecords(context, userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/records/checksum', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await computeRecordChecksum(context, userId));
  });

  router.get('/records/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await getRecord(context.pool, userId, idParamsSchema.parse(request.params).id));
  });

  router.patch('/records/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await readRecordBody(request, response);
    const { matchId } = linkRecordSchema.parse(request.body);
    response.json(await linkRecord(context, userId, idParamsSchema.parse(request.params).id, matchId));
  });

  router.delete('/records/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await deleteRecord(context, userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.put('/records/:id/samples', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const options = sampleUploadOptionsSchema.parse(request.query);
    await readSamplesBody(request, response);
    response.json(await uploadSamples(context, userId, id, sampleSeriesSchema.parse(request.body), options));
  });

  router.get('/records/:id/samples', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await getSamples(context.pool, userId, idParamsSchema.parse(request.params).id));
  });

  router.delete('/records/:id/samples', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await deleteRecordSamples(context, userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  router.delete('/users/me/samples', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await deleteAllSamples(context, userId);
    response.status(204).end();
  });

  return router;
}
