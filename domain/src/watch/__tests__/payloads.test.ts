import { describe, expect, it } from 'vitest';

import offlinePayload from '../../../../wear/fixtures/offline-recording-payload.json';
import sensorPayload from '../../../../wear/fixtures/sensor-recording-payload.json';
import watchContext from '../../../../wear/fixtures/watch-context.json';
import { MINUTE_MS } from '../../common';
import { buildWatchContext, parseWatchRecordPayload } from '../payloads';

describe('parseWatchRecordPayload', () => {
  it.each([
    ['without samples', offlinePayload],
    ['with samples', sensorPayload],
  ])('accepts the payload that wear/core produces %s', (_description, payload) => {
    expect(parseWatchRecordPayload(JSON.stringify(payload))).toEqual({ status: 'valid', payload });
  });

  it('ignores an unknown field', () => {
    const text = JSON.stringify({ ...offlinePayload, batteryPercent: 40 });

    expect(parseWatchRecordPayload(text)).toEqual({ status: 'valid', payload: offlinePayload });
  });

  it('reports a newer version whatever its other fields are', () => {
    expect(parseWatchRecordPayload('{ "version": 2 }')).toEqual({ status: 'newer_version' });
  });

  it.each([
    ['empty text', ''],
    ['null', 'null'],
    ['truncated JSON', JSON.stringify(offlinePayload).slice(0, -1)],
    ['a missing record', '{ "version": 1, "ownerId": null, "samples": null }'],
  ])('reports %s as malformed', (_description, text) => {
    expect(parseWatchRecordPayload(text)).toEqual({ status: 'malformed' });
  });
});

describe('buildWatchContext', () => {
  const { user } = watchContext;
  const matches = watchContext.schedule.map(({ id, startAt, endAt, stadiumName, timeZone }) => ({
    id,
    startAt,
    durationMin: (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS,
    stadium: { name: stadiumName, timeZone },
  }));

  it('builds the context that wear/core reads', () => {
    expect(buildWatchContext(user, matches)).toEqual(watchContext);
  });

  it('omits every user field but id and nickname', () => {
    const fullUser = { ...user, email: 'zoe@example.com' };

    expect(buildWatchContext(fullUser, []).user).toEqual(user);
  });

  it('keeps the 50 earliest matches', () => {
    const { schedule } = buildWatchContext(user, [...Array(60).fill(matches[1]), matches[0]]);

    expect(schedule).toHaveLength(50);
    expect(schedule[0]).toEqual(watchContext.schedule[0]);
  });

  it('has an empty schedule without a user', () => {
    expect(buildWatchContext(null, matches)).toEqual({ version: 1, user: null, schedule: [] });
  });
});
