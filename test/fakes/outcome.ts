/** A result to resolve with, an error to reject with, or 'hang' for a call that never answers. */
export type Outcome<Result> = Result | Error | 'hang';

export async function settleOutcome<Result>(
  outcome: Outcome<Result>,
): Promise<Result> {
  if (outcome instanceof Error) {
    throw outcome;
  }
  return outcome === 'hang' ? new Promise(() => {}) : outcome;
}
