import type { TestServer } from '../../server/testing/testServer';

/** Delays each request whose path starts with `pathPrefix` until the returned function is called. */
export function holdRequests(server: TestServer, pathPrefix: string) {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  server.setInterceptor((request, _response, next) =>
    request.url?.startsWith(pathPrefix) ? release.then(next) : next(),
  );
  return () => releaseRequests();
}
