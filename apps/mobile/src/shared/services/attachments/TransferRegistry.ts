import { AttachmentError } from './errors';

interface Transfer<Result> {
  controller: AbortController;
  result: Promise<Result>;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted)
    throw new AttachmentError('transfer_cancelled', 'The transfer was cancelled.');
}

/** Keeps at most one running transfer for each attachment. */
export class TransferRegistry<Result> {
  private readonly transfers = new Map<string, Transfer<Result>>();

  /** Starts `transfer`, or joins the one that is already running for `id`. */
  run(id: string, transfer: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const runningTransfer = this.transfers.get(id);
    if (runningTransfer) return runningTransfer.result;

    const controller = new AbortController();
    const result = transfer(controller.signal).finally(() => {
      this.transfers.delete(id);
      throwIfCancelled(controller.signal);
    });
    this.transfers.set(id, { controller, result });
    return result;
  }

  /** Resolves once the transfer no longer touches its file. */
  async cancel(id: string): Promise<void> {
    const transfer = this.transfers.get(id);
    transfer?.controller.abort();
    await Promise.allSettled([transfer?.result]);
  }

  async cancelAll(): Promise<void> {
    await Promise.all([...this.transfers.keys()].map((id) => this.cancel(id)));
  }
}
