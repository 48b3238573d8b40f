export type Dependency = "database" | "storage" | "mail";

/** A dependency failed or timed out. The request gets a 503 and may be retried. */
export class UnavailableError extends Error {
  override readonly name = "UnavailableError";
  readonly statusCode = 503;

  constructor(
    readonly dependency: Dependency,
    cause: unknown,
  ) {
    super(`The ${dependency} service is unavailable`, { cause });
  }
}

/** The dependency failed after it was sent the operation, which may therefore have taken effect. */
export class UnknownOutcomeError extends UnavailableError {}
