import type { Test } from 'supertest';

/** Returns the body of a request that must succeed, so that a failed setup step names its cause. */
export async function getSuccessBody<Body>(request: Test): Promise<Body> {
  const response = await request;
  if (!response.ok) {
    throw new Error(`${request.method} ${request.url} responded ${response.status}: ${response.text}`);
  }
  return response.body;
}
