/** A problem with the developer's machine. Its message says what to do, and needs no stack trace. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'SetupError';
    this.stack = message;
  }
}
