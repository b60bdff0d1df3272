/** A problem that whoever runs the server can mend. The command prints its message, no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
