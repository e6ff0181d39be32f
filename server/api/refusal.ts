/** An answer other than the catalogue, with a message that is safe to show to any caller. */
export class Refusal extends Error {
  constructor(
    readonly status: 400 | 404 | 410 | 503,
    message: string,
  ) {
    super(message);
  }
}
