import argon2 from 'argon2';

// OWASP's argon2id figures. The library's default takes 64 MB for each sign-in.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards write the same accented letter in different ways.
const asTyped = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(asTyped(password), COST);
}

/** Takes as long with no hash as with one, so the time tells nothing about the account. */
export async function passwordMatches(hash: string | null | undefined, password: string): Promise<boolean> {
  if (hash) return argon2.verify(hash, asTyped(password));
  await hashPassword(password);
  return false;
}
