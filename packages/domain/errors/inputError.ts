/**
 * Input that the product refuses. `message` names the cause in English for the command and the
 * API; the app translates `code` and fills in `details`.
 */
export class InputError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly details: Record<string, string | number>;

  constructor(code: Code, message: string, details: Record<string, string | number> = {}) {
    super(message);
    this.name = "InputError";
    this.code = code;
    this.details = details;
  }
}
