/** Values that the app puts into its translation of a refusal's code. */
export type RefusalDetails = Record<string, string | number>;

/** A business rule says no. The API answers 422, and the app translates `code`. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details?: RefusalDetails,
  ) {
    super(message);
  }
}
