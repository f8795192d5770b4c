import type { TestServer } from '../testServer';

export function getLatestResetCode(server: TestServer) {
  return server.sentEmails.at(-1)!.text.match(/\d{8}/)![0];
}
