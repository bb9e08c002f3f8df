/** An error whose `message` is written for the user and may be shown as it is. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ?
      error.message
    : "Something went wrong. Please try again.";
}

/** A rejection handler for a failure that the caller has a stated reason to ignore. */
export function ignoreError(): void {}
