import { createHmac, randomBytes } from 'node:crypto';

// Secrets are hexadecimal, which survives the link detection and formatting of chat apps.
const SECRET_BYTE_COUNT = 16;

export function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

/** Returns the same secret for the same `key` and `purpose`. It reveals neither `key` nor another purpose's secret. */
export function deriveSecret(key: string, purpose: string): string {
  return createHmac('sha256', key).update(purpose).digest().toString('hex', 0, SECRET_BYTE_COUNT);
}
