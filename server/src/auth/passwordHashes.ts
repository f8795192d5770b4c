import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Each hash takes 19 MiB and one of Node's four worker threads, which token checks and gzip also need. */
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => argon2.hash(password));
}

/** Takes the same time with and without `passwordHash`, so that timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return limitConcurrency(() => argon2.verify(passwordHash, password));
  await hashPassword(password);
  return false;
}
