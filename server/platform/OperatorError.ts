/** A problem that whoever runs the server can mend. It is shown without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
