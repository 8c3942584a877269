import { isTransientError } from '../api';

/** A transient failure is expected offline: the next synchronisation repairs its effect. */
export function logFailure(error: unknown): void {
  if (!isTransientError(error)) console.warn('A background operation of a call failed', error);
}
