import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id with 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Without a `passwordHash` it does equal work, so that timing does not reveal which emails exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
