/** A failure that the caller is told about, in these words. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const badField = (field: string, message: string): Refusal =>
  new Refusal(400, 'bad_input', `${field}: ${message}`, { [field]: message });
export const unauthorized = (message = 'Sign in to continue'): Refusal =>
  new Refusal(401, 'unauthorized', message);
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `${what} was not found`);
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
