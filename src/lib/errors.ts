/**
 * An expected failure. `code` selects the user-facing text in `locales/`; `message` is for
 * developers and never contains document content or a password.
 */
export class CodedError<Code extends string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
