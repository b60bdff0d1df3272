/** Why a call failed: the server's answer, or status 0 when there was none. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  get isOffline(): boolean {
    return this.status === 0;
  }

  /** The same call may succeed later. Anything else is a refusal, and repeating it is useless. */
  get isRetryable(): boolean {
    return this.isOffline || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
