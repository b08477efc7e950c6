/** Selects the icon and the recovery action that the interface offers for a failure. */
export type FailureKind =
  | 'offline'
  | 'unreachable'
  | 'interrupted'
  /** The only kind that marks a site as needing a new scan. */
  | 'credentialRejected'
  | 'siteSetup'
  | 'refused'
  | 'tooLarge'
  | 'invalidInput'
  /** The user has to grant the permission in the system settings. */
  | 'permissionDenied'
  | 'storage'
  | 'model'
  | 'unexpected';

/** An error in the user's words: `title` says what happened, `detail` the cause and next step. */
export interface Failure {
  kind: FailureKind;
  title: string;
  detail: string;
}

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, options?: ErrorOptions) {
    super(`${failure.kind}: ${failure.title}`, options);
    this.name = 'FailureError';
    this.failure = failure;
  }
}

export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  return { kind: 'unexpected', title: 'Something went wrong', detail: 'Please try again.' };
}

export function isFailureKind(error: unknown, kind: FailureKind): error is FailureError {
  return error instanceof FailureError && error.failure.kind === kind;
}
