import { BaseKeyProvider, createKeyMaterialFromBuffer, KeyProviderEvent } from 'livekit-client';

import type { FrameCryptor } from '@/shared/services/media/LiveKitSession';

// Receivers get a new key at slightly different times, so senders switch to it after a delay.
const KEY_ACTIVATION_DELAY_MS = 500;
const KEY_RETIREMENT_DELAY_MS = 5000;

class RotatingKeyProvider extends BaseKeyProvider {
  private readonly keysByIndex = new Map<number, CryptoKey>();

  constructor(keySize: 128 | 256) {
    super({ sharedKey: true, keySize, ratchetWindowSize: 0, failureTolerance: -1 });
  }

  async rotateKey(keyBytes: Uint8Array<ArrayBuffer>, keyIndex: number): Promise<void> {
    const randomBytes = crypto.getRandomValues(new Uint8Array(keyBytes.length));
    const unusableKey = await createKeyMaterialFromBuffer(randomBytes.buffer);
    const key = await createKeyMaterialFromBuffer(keyBytes.buffer);
    const previousKeys = [...this.keysByIndex];
    this.keysByIndex.set(keyIndex, key);

    const activateKey = (): void => this.onSetEncryptionKey(key, undefined, keyIndex);
    if (previousKeys.length === 0) return activateKey();

    this.setDecryptionKey(key, keyIndex);
    setTimeout(activateKey, KEY_ACTIVATION_DELAY_MS);
    // The key ring cannot delete a key, so a retired index is overwritten.
    setTimeout(() => {
      for (const [index, previousKey] of previousKeys) {
        if (this.keysByIndex.get(index) !== previousKey) continue;
        this.keysByIndex.delete(index);
        this.setDecryptionKey(unusableKey, index);
      }
    }, KEY_RETIREMENT_DELAY_MS);
  }

  private setDecryptionKey(key: CryptoKey, keyIndex: number): void {
    this.emit(KeyProviderEvent.SetKey, { key, keyIndex }, false);
  }
}

/** Encrypts frames with AES-GCM in livekit-client's worker, which is started from a blob. */
export function createWorkerFrameCryptor(workerSource: string, keySize: 128 | 256): FrameCryptor {
  const keyProvider = new RotatingKeyProvider(keySize);
  const workerUrl = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }));
  const worker = new Worker(workerUrl);
  return {
    roomOptions: { keyProvider, worker },
    setKey: (key, keyIndex) => keyProvider.rotateKey(key, keyIndex),
    dispose: () => {
      worker.terminate();
      URL.revokeObjectURL(workerUrl);
    },
  };
}
