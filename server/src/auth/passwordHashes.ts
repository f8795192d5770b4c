import * as argon2 from '@node-rs/argon2';

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password);
}

/** Takes the same time with and without `passwordHash`, so that timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
