import type { Interceptor, TestServer } from './testServer';

/** Applies `interceptor` to the requests whose "METHOD /path" matches `pattern`. */
function interceptRequests(server: TestServer, pattern: RegExp, interceptor: Interceptor) {
  server.setInterceptor((request, response, next) =>
    pattern.test(`${request.method} ${request.url}`) ? interceptor(request, response, next) : next(),
  );
}

export function failRequests(server: TestServer, pattern: RegExp) {
  interceptRequests(server, pattern, (_request, response) =>
    response.writeHead(503, { 'Access-Control-Allow-Origin': '*' }).end(),
  );
}

/** Closes the connection of each matching request before the server handles it. */
export function dropRequests(server: TestServer, pattern: RegExp) {
  interceptRequests(server, pattern, (request) => request.destroy());
}

/** Lets the server handle each matching request, then closes the connection instead of responding. */
export function dropResponses(server: TestServer, pattern: RegExp) {
  interceptRequests(server, pattern, (request, response, next) => {
    // A compressed response would send its first bytes before `end`.
    request.headers['accept-encoding'] = 'identity';
    response.end = () => response.destroy();
    next();
  });
}

/** Delays each matching request until the returned function is called. */
export function suspendRequests(server: TestServer, pattern: RegExp) {
  let resumeRequests: () => void;
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  interceptRequests(server, pattern, (_request, _response, next) => resumption.then(next));
  return () => resumeRequests();
}

/** Resolves when the next matching request arrives, with the function that lets the server handle it. */
export function suspendNextRequest(server: TestServer, pattern: RegExp) {
  return new Promise<() => void>((resolve) =>
    interceptRequests(server, pattern, (_request, _response, next) => {
      server.setInterceptor(null);
      resolve(next);
    }),
  );
}

/** Resolves when the server has handled the next matching request, with the function that sends the response. */
export function suspendNextResponse(server: TestServer, pattern: RegExp) {
  return new Promise<() => void>((resolve) =>
    interceptRequests(server, pattern, (_request, response, next) => {
      server.setInterceptor(null);
      const endResponse = response.end.bind(response);
      response.end = (body?: unknown) => {
        resolve(() => endResponse(body));
        return response;
      };
      next();
    }),
  );
}

export function filterRequests(server: TestServer, pattern: RegExp) {
  return server.requests.filter((request) => pattern.test(request));
}
