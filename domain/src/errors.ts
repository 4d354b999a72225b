export type ErrorDetails = Record<string, unknown>;

/** A broken business rule. `code` selects the translated message and `details` fills its placeholders. */
export class DomainError<Details extends ErrorDetails = ErrorDetails> extends Error {
  readonly code: string;
  readonly details: Details;

  constructor(code: string, message: string, details: Details = {} as Details) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
