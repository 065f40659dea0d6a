/** A failure whose message is written for the band, and is safe to show as it is. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** What to tell the band about a failure; never a raw error. */
export function explain(error: unknown): string {
  return error instanceof Refusal ? error.message : 'Something went wrong. Please try again.';
}
