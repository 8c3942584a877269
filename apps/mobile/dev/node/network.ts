import type { Network } from '@/platform/network';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly handlers = new Set<(isOnline: boolean) => void>();

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  onChange(handler: (isOnline: boolean) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.handlers.forEach((handler) => handler(isOnline));
  }
}
