import { describe, expect, it } from 'vitest';

import { buildRecord, buildSamples } from '../../testing/factories/records';
import { describeRefusal } from '../../testing/factories/refusals';
import { setUpTestServer } from '../../testing/setUpTestServer';
import { replaceField } from './malformedValues';
import { arrangeRequest, getRouteCase, sendRequest } from './routeCases';

const server = await setUpTestServer();

/** Each code point is two UTF-16 code units and four UTF-8 bytes. */
function buildText(codePointCount: number) {
  return '🥅'.repeat(codePointCount);
}

function buildEmail(codePointCount: number) {
  return '@example.com'.padStart(codePointCount, 'a');
}

function buildSlots(slotCount: number) {
  return Array(slotCount).fill({ side: 'home', position: 'MF' });
}

function buildRecordWithEvents(eventCount: number) {
  const record = buildRecord();
  return {
    ...record,
    events: Array(eventCount).fill({ type: 'goal', at: record.startedAt, segmentIndex: 0 }),
  };
}

describe.each([
  ['POST /auth/register', 'body.email', 254, buildEmail],
  ['POST /auth/register', 'body.password', 128, buildText],
  ['PATCH /users/me', 'body.nickname', 30, buildText],
  ['POST /abuse-reports', 'body.details', 500, buildText],
  ['GET /stadiums', 'query.query', 100, buildText],
  ['POST /stadiums', 'body.name', 60, buildText],
  ['POST /stadiums', 'body.address', 200, buildText],
  ['POST /matches', 'body.durationMin', 240, Number],
  ['POST /matches', 'body.capacity', 40, Number],
  ['POST /matches', 'body.slots', 40, buildSlots],
  ['POST /matches', 'body.feeNote', 80, buildText],
  ['POST /matches', 'body.notes', 1000, buildText],
  ['POST /teams', 'body.name', 30, buildText],
  ['POST /offers', 'body.message', 500, buildText],
  ['PUT /teams/:teamId/posts/:id', 'body.message', 500, buildText],
  ['POST /records', 'body', 500, buildRecordWithEvents],
  ['PUT /records/:id/samples', 'body', 50_000, buildSamples],
])('%s %s', (route, fieldPath, limit, buildValue) => {
  async function sendValue(value: unknown) {
    const { owner, request } = await arrangeRequest(server, getRouteCase(route));
    return sendRequest(owner.api, route, replaceField(request, { path: fieldPath.split('.'), value }));
  }

  it(`accepts a size of ${limit}`, async () => {
    expect((await sendValue(buildValue(limit))).error).toBe(false);
  });

  it(`refuses a size of ${limit + 1}`, async () => {
    expect(describeRefusal(await sendValue(buildValue(limit + 1)))).toBe('400 invalid_input');
  });
});
