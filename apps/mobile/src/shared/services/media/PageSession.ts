import { EventEmitter } from 'eventemitter3';

import type { MediaSession } from './MediaSession';
import type { PageCommand, PageConfig, PageMessage, PageRequest } from './pageMessages';
import {
  INITIAL_MEDIA_SNAPSHOT,
  type MediaCommand,
  type MediaEvents,
  type MediaSnapshot,
} from './types';

const CLOSE_TIMEOUT_MS = 1000;
const OPEN_REQUEST_ID = 0;

interface PendingRequest {
  request: PageRequest;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** The app's proxy for a `LiveKitSession` that runs in the page of a high-security room. */
export class PageSession implements MediaSession {
  readonly events = new EventEmitter<MediaEvents>();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private snapshot = INITIAL_MEDIA_SNAPSHOT;
  private postToPage: ((message: string) => void) | null = null;
  private nextRequestId = 1;
  private isClosed = false;

  constructor(private readonly config: PageConfig) {}

  getSnapshot = (): MediaSnapshot => this.snapshot;

  async execute(command: MediaCommand): Promise<void> {
    if (!this.isClosed) await this.sendRequest(command);
  }

  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    this.events.removeAllListeners();
    if (this.postToPage) {
      const timeout = new Promise((resolve) => setTimeout(resolve, CLOSE_TIMEOUT_MS));
      await Promise.race([this.sendRequest({ type: 'close' }), timeout]);
    }
    this.pendingRequests.forEach(({ resolve }) => resolve());
    this.pendingRequests.clear();
  }

  receiveMessage(serialisedMessage: string, postToPage: (message: string) => void): void {
    const message = JSON.parse(serialisedMessage) as PageMessage;
    switch (message.type) {
      case 'loaded':
        return this.openPage(postToPage);
      case 'result':
        return this.settleRequest(message.id, message.errorMessage);
      case 'event':
        if (message.name === 'snapshot') this.snapshot = message.args[0] as MediaSnapshot;
        this.events.emit(message.name, ...message.args);
    }
  }

  /** Called when the operating system has ended the page's process. */
  reportCrash(): void {
    this.postToPage = null;
    this.events.emit('disconnected', 'crashed');
  }

  private openPage(postToPage: (message: string) => void): void {
    if (this.isClosed) return;
    this.postToPage = postToPage;
    const requests: PageRequest[] = [
      { id: OPEN_REQUEST_ID, command: { type: 'open', config: this.config } },
      ...[...this.pendingRequests.values()].map(({ request }) => request),
    ];
    for (const request of requests) postToPage(JSON.stringify(request));
  }

  private sendRequest(command: PageCommand): Promise<void> {
    const request = { id: this.nextRequestId++, command };
    return new Promise((resolve, reject) => {
      this.pendingRequests.set(request.id, { request, resolve, reject });
      this.postToPage?.(JSON.stringify(request));
    });
  }

  private settleRequest(id: number, errorMessage?: string): void {
    const pendingRequest = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    if (errorMessage === undefined) pendingRequest?.resolve();
    // Opening fails in a WebView that cannot transform encoded frames.
    else if (id === OPEN_REQUEST_ID) this.events.emit('disconnected', 'unsupported');
    else pendingRequest?.reject(new Error(errorMessage));
  }
}
