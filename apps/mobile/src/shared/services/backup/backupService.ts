import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH } from '@/shared/utils/passphrase';

import { hasErrorCode } from '../api/ApiError';
import { decodeBase64, encodeBase64 } from '../crypto/encoding';
import { KEY_BYTES } from '../crypto/primitives';
import type { MessagingContext } from '../messaging/context';
import { sendEnvelopes } from '../messaging/delivery/envelopes';
import { enrolDevice } from '../messaging/keys/deviceList';
import { fetchIdentities, listRecipientDevices } from '../messaging/keys/identities';
import { getSetting } from '../messaging/store/settings';
import { SerialQueue } from '../session/SerialQueue';
import {
  createDerivationParameters,
  derivePassphraseKeys,
  generatePassphrase,
  unwrapArchiveKey,
  wrapArchiveKey,
} from './archiveCipher';
import { getArchiveChangeCount, restoreArchive, uploadArchive } from './archiveTransfer';
import { BackupError } from './errors';
import type { BackupInfo, BackupService } from './types';

const CHECK_INTERVAL_MS = 5 * 60 * 1000;
const FIRST_CHECK_DELAY_MS = 20_000;
const MAX_INTERVAL_MS = 24 * 60 * 60 * 1000;
// Each backup is a full snapshot, so a larger one is made less often: 30 minutes for each megabyte.
const INTERVAL_MS_PER_BYTE = 1.8;

function isBackupDue(context: MessagingContext): boolean {
  if (!context.keyStore.getStoredKeys().archiveKey) return false;
  const lastBackup = getSetting(context, 'lastBackup');
  if (!lastBackup) return true;
  const intervalMs = Math.min(lastBackup.sizeBytes * INTERVAL_MS_PER_BYTE, MAX_INTERVAL_MS);
  return (
    lastBackup.changeCount !== getArchiveChangeCount(context) &&
    Math.abs(Date.now() - lastBackup.createdAt) >= intervalMs
  );
}

async function fetchBackups({ api, keyStore }: MessagingContext): Promise<BackupInfo[]> {
  return (await api.backups.listBackups()).flatMap(({ latest_archive: archive, ...backup }) => {
    if (!archive) return [];
    return {
      id: backup.id,
      isCurrent: backup.superseded_at === null,
      isUpdatedByDevice: backup.id === keyStore.getStoredKeys().archiveKey?.backupId,
      updatedAt: Date.parse(archive.created_at),
      sizeBytes: archive.size_bytes,
      remainingAttemptCount: backup.remaining_attempt_count,
      lockedUntil: backup.remaining_lock_seconds
        ? Date.now() + backup.remaining_lock_seconds * 1000
        : null,
    };
  });
}

async function shareArchiveKey(context: MessagingContext): Promise<void> {
  const identity = (await fetchIdentities(context, [context.userId])).get(context.userId);
  const { archiveKey } = context.keyStore.getStoredKeys();
  const { keyHash } = context.keyStore.getOwnKeys().localDevice;
  // The list of a replaced account key still names the device that was removed.
  if (identity?.keyHash !== keyHash || !archiveKey) return;
  const { backupId, key } = archiveKey;
  await sendEnvelopes(context, listRecipientDevices(context, identity), {
    type: 'archiveKey',
    backupId,
    key: encodeBase64(key),
  });
}

async function enableBackup(context: MessagingContext, passphrase: string): Promise<void> {
  const { api, crypto, jobs, keyStore, userId } = context;
  if (!isPassphraseLongEnough(passphrase)) {
    throw new BackupError(
      'passphrase_too_short',
      `passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`,
    );
  }
  const parameters = createDerivationParameters(crypto);
  const { authenticationKey, wrappingKey } = await derivePassphraseKeys(
    crypto,
    userId,
    passphrase,
    parameters,
  );
  const key = crypto.getRandomBytes(KEY_BYTES);
  const backup = await api.backups.createBackup({
    salt: encodeBase64(parameters.salt),
    memory_kib: parameters.memoryKib,
    iterations: parameters.iterations,
    parallelism: parameters.parallelism,
    authentication_key: encodeBase64(authenticationKey),
    wrapped_key: encodeBase64(wrapArchiveKey(crypto, wrappingKey, key)),
  });
  const archiveKey = { backupId: backup.id, key };
  await uploadArchive(context, archiveKey);
  await keyStore.update({ archiveKey });
  jobs.schedule('archiveKey', () => shareArchiveKey(context));
}

async function updateBackup(context: MessagingContext): Promise<void> {
  const { keyStore } = context;
  const { archiveKey } = keyStore.getStoredKeys();
  if (!archiveKey) throw new BackupError('backup_not_found', 'This device has no archive key');
  try {
    await uploadArchive(context, archiveKey);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    if (keyStore.getStoredKeys().archiveKey === archiveKey)
      await keyStore.update({ archiveKey: null });
    throw new BackupError(
      'backup_not_found',
      `Another device deleted backup ${archiveKey.backupId}`,
    );
  }
}

async function restoreBackup(
  context: MessagingContext,
  backupId: string,
  passphrase: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { api, crypto, keyStore, userId } = context;
  const backup = (await api.backups.listBackups()).find(({ id }) => id === backupId);
  if (!backup?.latest_archive)
    throw new BackupError('backup_not_found', `No backup has id ${backupId}`);
  const { authenticationKey, wrappingKey } = await derivePassphraseKeys(
    crypto,
    userId,
    passphrase,
    {
      salt: decodeBase64(backup.salt),
      memoryKib: backup.memory_kib,
      iterations: backup.iterations,
      parallelism: backup.parallelism,
    },
  );
  const unlocked = await api.backups.unlockBackup(backupId, encodeBase64(authenticationKey));
  const key = unwrapArchiveKey(crypto, wrappingKey, decodeBase64(unlocked.wrapped_key));
  const accountSeed = await restoreArchive(context, backup.latest_archive, key, onProgress);
  if (backup.superseded_at !== null) return;
  const archiveKey = { backupId, key };
  await (keyStore.hasKeys()
    ? keyStore.update({ archiveKey })
    : enrolDevice(context, accountSeed, archiveKey));
}

export function createBackupService(context: MessagingContext): BackupService {
  const { api, crypto, jobs, keyStore } = context;
  const operations = new SerialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkBackup(): void {
    timer = setTimeout(checkBackup, CHECK_INTERVAL_MS);
    jobs.schedule('backup', () =>
      operations.run(async () => {
        if (isBackupDue(context)) await updateBackup(context);
      }),
    );
  }

  return {
    fetchBackups: () => fetchBackups(context),
    generatePassphrase: () => generatePassphrase(crypto),
    enableBackup: (passphrase) => operations.run(() => enableBackup(context, passphrase)),
    backUpNow: () => operations.run(() => updateBackup(context)),
    deleteBackup: (backupId) =>
      operations.run(async () => {
        await api.backups.deleteBackup(backupId);
        await keyStore.update({ archiveKey: null });
      }),
    restoreBackup: (...args) => operations.run(() => restoreBackup(context, ...args)),
    start() {
      timer = setTimeout(checkBackup, FIRST_CHECK_DELAY_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
