import { gzipSync } from 'node:zlib';

import { MAX_IMAGE_BYTES } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { describeRefusal } from '../../testing/factories/refusals';
import { setUpTestServer } from '../../testing/setUpTestServer';
import { arrangeRequest, getRouteCase, sendRequest } from './routeCases';

const server = await setUpTestServer();

/** Sends the owner's valid request to `route`, with `content` as its body. */
async function sendContent(route: string, headers: Record<string, string>, content: string | Buffer) {
  const { owner, request } = await arrangeRequest(server, getRouteCase(route));
  return sendRequest(owner.api, route, { params: request.params })
    .set(headers)
    .serialize((body) => body)
    .send(content);
}

// One route for each JSON parser.
describe.each(['PATCH /users/me', 'POST /records', 'PUT /records/:id/samples'])('%s', (route) => {
  const JSON_HEADERS = { 'Content-Type': 'application/json' };
  const GZIP_HEADERS = { ...JSON_HEADERS, 'Content-Encoding': 'gzip' };

  it.each([
    ['truncated JSON', JSON_HEADERS, '{"id":'],
    ['20,000 nested arrays', JSON_HEADERS, '['.repeat(20_000) + ']'.repeat(20_000)],
    ['invalid UTF-8', JSON_HEADERS, Buffer.from([0xff, 0xfe, 0x00])],
    ['an unknown charset', { 'Content-Type': 'application/json; charset=utf-99' }, '{}'],
    ['a form', { 'Content-Type': 'application/x-www-form-urlencoded' }, 'id=1'],
    ['corrupt gzip', GZIP_HEADERS, '{}'],
    ['an unknown content encoding', { ...JSON_HEADERS, 'Content-Encoding': 'unknown' }, '{}'],
  ])('responds 400 to %s', async (_description, headers, content) => {
    expect((await sendContent(route, headers, content)).status).toBe(400);
  });

  it('responds 413 to gzip that expands to 5 MB', async () => {
    const response = await sendContent(route, GZIP_HEADERS, gzipSync(' '.repeat(5_000_000)));

    expect(describeRefusal(response)).toBe('413 too_large');
  });
});

describe.each(['PUT /users/me/avatar', 'PUT /teams/:id/logo'])('%s', (route) => {
  const HEADERS = { 'Content-Type': 'multipart/form-data; boundary=boundary' };
  const CLOSING_BOUNDARY = '--boundary--\r\n';

  function buildPart(disposition = 'name="image"; filename="image.png"', content = 'content') {
    return `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
  }

  it.each([
    ['an empty body', HEADERS, ''],
    ['JSON', { 'Content-Type': 'application/json' }, '{}'],
    ['no boundary parameter', { 'Content-Type': 'multipart/form-data' }, buildPart() + CLOSING_BOUNDARY],
    ['no closing boundary', HEADERS, buildPart()],
    ['a malformed part header', HEADERS, `--boundary\r\n \0\r\n\r\n\r\n${CLOSING_BOUNDARY}`],
    ['an empty field name', HEADERS, buildPart('name=""; filename="image.png"') + CLOSING_BOUNDARY],
    ['an unexpected, truncated file', HEADERS, buildPart('name="photo"; filename="image.png"')],
    ['a text field', HEADERS, buildPart('name="image"') + CLOSING_BOUNDARY],
    ['two files', HEADERS, buildPart() + buildPart() + CLOSING_BOUNDARY],
    ['a file that is not an image', HEADERS, buildPart() + CLOSING_BOUNDARY],
  ])('responds 400 to %s', async (_description, headers, content) => {
    expect(describeRefusal(await sendContent(route, headers, content))).toBe('400 invalid_input');
  });

  it('responds 413 to a file over MAX_IMAGE_BYTES', async () => {
    const content = buildPart(undefined, 'x'.repeat(MAX_IMAGE_BYTES + 1)) + CLOSING_BOUNDARY;

    expect(describeRefusal(await sendContent(route, HEADERS, content))).toBe('413 too_large');
  });
});
