import { isUnauthorizedError, type ApiError } from './ApiError';
import type { Schemas } from './types';

type TokenPair = Schemas['TokenPair'];

interface TokenManagerOptions {
  requestRefresh(refreshToken: string): Promise<TokenPair>;
  onChange(tokens: TokenPair): Promise<void>;
  /** Called when the server no longer accepts the session. */
  onRejection(error: ApiError): void;
}

export class TokenManager {
  private pendingExchange: Promise<void> | null = null;

  constructor(
    private tokens: TokenPair,
    private readonly options: TokenManagerOptions,
  ) {}

  getAccessToken(): string {
    return this.tokens.access_token;
  }

  /** Concurrent callers share one request. A 401 ends the session; other failures do not. */
  refresh(): Promise<void> {
    return (
      this.pendingExchange ??
      this.startExchange(this.options.requestRefresh(this.tokens.refresh_token))
    );
  }

  /** Runs a request that invalidates the current tokens. Meanwhile `refresh` waits for its result. */
  async replace(requestTokens: (accessToken: string) => Promise<TokenPair>): Promise<void> {
    await this.refresh();
    await this.startExchange(requestTokens(this.getAccessToken()));
  }

  reportRejection(error: ApiError): void {
    this.options.onRejection(error);
  }

  private startExchange(response: Promise<TokenPair>): Promise<void> {
    this.pendingExchange = this.completeExchange(response);
    return this.pendingExchange;
  }

  private async completeExchange(response: Promise<TokenPair>): Promise<void> {
    try {
      this.tokens = await response;
      await this.options.onChange(this.tokens);
    } catch (error) {
      if (isUnauthorizedError(error)) this.reportRejection(error);
      throw error;
    } finally {
      this.pendingExchange = null;
    }
  }
}
