import { ApiError } from '@/api/api-error';

/** True when the API, rather than a proxy in front of it, says that a theme does not exist. */
function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** A rejection handler for deletions, for which an already missing theme is a success. */
export function ignoreNotFound(error: unknown): void {
  if (!isNotFoundError(error)) throw error;
}
