interface HttpErrorOptions extends ErrorOptions {
  headers?: Record<string, string>;
}

/** Thrown by services and routes; sent as `{ code, message }` with `statusCode`. */
export class HttpError extends Error {
  readonly headers: Record<string, string>;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options: HttpErrorOptions = {},
  ) {
    super(message, options);
    this.name = 'HttpError';
    this.headers = options.headers ?? {};
  }
}
