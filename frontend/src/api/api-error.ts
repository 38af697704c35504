/**
 * - `offline`: no network, no connection to the server, or no response within the timeout.
 * - `http`: the server responded with an error status.
 * - `invalidResponse`: a successful response did not match its schema, as a captive portal's page does not.
 */
export type ApiErrorKind = 'offline' | 'http' | 'invalidResponse';

interface HttpErrorDetails {
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  /** The HTTP status, for kind `http`. */
  readonly status?: number;
  /** The `code` of the backend's error body. Undefined when a proxy produced the error. */
  readonly code?: string;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    details: HttpErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'offline';
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind !== 'http' || (error.status ?? 0) >= 500);
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

// Unauthorized, request timeout and too many requests: the same request can succeed later.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusalError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}
