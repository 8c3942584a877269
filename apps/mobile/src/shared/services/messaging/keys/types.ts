export interface KeyStatus {
  /** The account has published a key before, so `startFresh` replaces it and needs a warning. */
  hasAccountKey: boolean;
  /** This phone still holds the current account key, from before it was signed out. */
  canResume: boolean;
}

export interface KeySetup {
  /** Whether this device has published its keys. Until then the app shows Device keys. */
  hasKeys(): boolean;
  fetchKeyStatus(): Promise<KeyStatus>;
  /** Creates and publishes new account and device keys, and signs the other devices out. */
  startFresh(): Promise<void>;
  /** Publishes new device keys under the account key on this phone. Needs `canResume`. */
  resume(): Promise<void>;
}

export interface OwnDevice {
  id: string;
  name: string;
  isCurrent: boolean;
  /** False for a device that has signed in but not finished Device keys. */
  hasKeys: boolean;
  /** An administrator revoked the device, and it holds the current account key. */
  isKeyExposed: boolean;
  addedAt: number;
  lastSeenAt: number;
}

export interface DeviceCommands {
  /** This device first, then the most recently seen. */
  listDevices(): Promise<OwnDevice[]>;
  /** Signs another device out. If it has keys, also replaces the account key, which it holds. */
  revokeDevice(device: Pick<OwnDevice, 'id' | 'hasKeys'>): Promise<void>;
}
