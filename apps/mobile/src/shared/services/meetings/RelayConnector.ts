import { getBackoffDelayMs } from '@/shared/utils/backoff';

import { ApiError, type Schemas } from '../api';
import type { MediaSession } from '../media';
import type { CloseReason } from './types';

export const RECONNECT_TIMEOUT_MS = 5 * 60_000;
const FIRST_CONNECTION_ATTEMPT_COUNT = 2;
const MAX_RETRY_DELAY_MS = 3000;
const REFUSAL_CODES = ['meeting_ended', 'meeting_cancelled', 'meeting_full'] as const;

type RelayCredentials = Schemas['RelayCredentials'] & { autoSubscribe?: boolean };

interface RelayConnectorOptions {
  media: MediaSession;
  /** Resolves with `null` if the participant is not admitted. */
  fetchCredentials: () => Promise<RelayCredentials | null>;
  onFailure: (reason: CloseReason) => void;
}

/** Returns why `error` ends the session, or `null` if the request can be repeated. */
export function getRefusalReason(error: unknown): CloseReason | null {
  if (!(error instanceof ApiError) || error.isTransient) return null;
  return REFUSAL_CODES.find((code) => code === error.code) ?? 'connection_lost';
}

/** Connects to the relay, with a new token for each retry. */
export class RelayConnector {
  private isConnecting = false;
  private isStopped = false;
  hasConnected = false;

  constructor(private readonly options: RelayConnectorOptions) {}

  /** Does nothing while connected or already connecting. */
  async connect(credentials: RelayCredentials | null = null): Promise<void> {
    if (this.isConnecting || !this.isDisconnected()) return;
    this.isConnecting = true;
    const failureReason = await this.connectWithRetries(credentials);
    if (failureReason) this.options.onFailure(failureReason);
    this.isConnecting = false;
  }

  stop(): void {
    this.isStopped = true;
  }

  private isDisconnected(): boolean {
    return this.options.media.getSnapshot().connection === 'disconnected';
  }

  private async connectWithRetries(
    initialCredentials: RelayCredentials | null,
  ): Promise<CloseReason | null> {
    const deadlineMs = Date.now() + RECONNECT_TIMEOUT_MS;
    for (let attempt = 1; !this.isStopped; attempt += 1) {
      try {
        const credentials =
          (attempt === 1 && initialCredentials) || (await this.options.fetchCredentials());
        if (!credentials) return null;
        await this.options.media.execute({ type: 'connect', ...credentials });
        this.hasConnected = true;
        if (!this.isDisconnected()) return null;
      } catch (error) {
        const refusalReason = getRefusalReason(error);
        if (refusalReason) return refusalReason;
      }
      if (!this.hasConnected && attempt >= FIRST_CONNECTION_ATTEMPT_COUNT)
        return 'relay_unavailable';
      if (Date.now() > deadlineMs) return 'connection_lost';
      const delayMs = Math.min(getBackoffDelayMs(attempt), MAX_RETRY_DELAY_MS);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return null;
  }
}
