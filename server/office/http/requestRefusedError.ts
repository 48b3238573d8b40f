/** A request that cannot be carried out as things stand. The message is shown to the user. */
export class RequestRefusedError extends Error {
  override readonly name = "RequestRefusedError";

  constructor(
    readonly statusCode: number,
    message: string,
    /** Where the user can go next. */
    readonly returnUrl?: string,
  ) {
    super(message);
  }
}
