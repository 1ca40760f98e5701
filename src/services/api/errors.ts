// The two ways a call to the backend fails: it is refused, or it gets no answer.

/** The server's `{code, message, field?}` reply, or a plain message when a proxy answered instead. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field?: string;
  readonly body: unknown;

  constructor(status: number, body: unknown) {
    super(textAt(body, 'message') ?? `The server could not do that (${status}). Try again soon.`);
    this.name = 'ApiError';
    this.status = status;
    this.code = textAt(body, 'code') ?? 'unexpected_reply';
    this.field = textAt(body, 'field');
    this.body = body;
  }
}

export class OfflineError extends Error {
  constructor() {
    super("You're offline. Check your connection and try again.");
    this.name = 'OfflineError';
  }
}

/** Whether the same request may succeed later, unchanged. */
export function isPassingStatus(status: number): boolean {
  return status === 401 || status === 408 || status === 429 || status >= 500;
}

function textAt(body: unknown, key: string): string | undefined {
  const value: unknown = typeof body === 'object' && body !== null && Reflect.get(body, key);
  return typeof value === 'string' ? value : undefined;
}
