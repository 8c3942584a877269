import { eq } from 'drizzle-orm';

import type { Schemas } from '../api';
import { decodeBase64, encodeBase64, parseWithBytes, stringifyWithBytes } from '../crypto/encoding';
import { encodeVersioned, readVersioned } from '../crypto/primitives';
import { restoredChunks } from '../database/schema';
import type { MessagingContext } from '../messaging/context';
import type { ArchiveKey } from '../messaging/keys/KeyStore';
import { getChangeCount } from '../messaging/store/conversations';
import { getLocalChangeCount, setSetting } from '../messaging/store/settings';
import { decryptChunk, encryptChunk } from './archiveCipher';
import { BackupError } from './errors';
import { importRecord, readRecords, type ArchiveRecord } from './records';

const TARGET_CHUNK_LENGTH = 256 * 1024;

export function getArchiveChangeCount(context: MessagingContext): number {
  return getChangeCount(context) + getLocalChangeCount(context);
}

export async function uploadArchive(
  context: MessagingContext,
  { backupId, key }: ArchiveKey,
): Promise<void> {
  const { api, crypto, jobs, keyStore } = context;
  const { accountSeed } = keyStore.getStoredKeys();
  const { id: archiveId } = await jobs.waitUnlessStopped(api.backups.createArchive(backupId));
  // A removed device holds `key`, so the account key that excludes it must not be archived.
  if (keyStore.getStoredKeys().accountSeed !== accountSeed) {
    throw new BackupError('backup_not_found', `A new account key superseded backup ${backupId}`);
  }
  const changeCount = getArchiveChangeCount(context);
  let records: string[] = [];
  let [index, chunkLength, sizeBytes] = [0, 0, 0];

  async function uploadChunk(isLast: boolean): Promise<void> {
    const ciphertext = encryptChunk(
      crypto,
      key,
      { archiveId, index, isLast },
      encodeVersioned(records),
    );
    await jobs.waitUnlessStopped(
      api.backups.uploadChunk(archiveId, index++, encodeBase64(ciphertext)),
    );
    sizeBytes += ciphertext.length;
    records = [];
    chunkLength = 0;
  }

  for (const record of readRecords(context)) {
    const text = stringifyWithBytes(record);
    records.push(text);
    chunkLength += text.length;
    if (chunkLength >= TARGET_CHUNK_LENGTH) await uploadChunk(false);
  }
  await uploadChunk(true);
  await jobs.waitUnlessStopped(api.backups.completeArchive(archiveId));
  setSetting(context, 'lastBackup', { createdAt: Date.now(), sizeBytes, changeCount });
}

function* takeRecords({ sql }: MessagingContext, chunkIndex: number): Generator<ArchiveRecord> {
  for (const { plaintext } of sql
    .delete(restoredChunks)
    .where(eq(restoredChunks.chunkIndex, chunkIndex))
    .returning()
    .all()) {
    const reader = readVersioned(plaintext);
    while (reader.hasNext()) yield parseWithBytes(reader.readString());
  }
}

/** Imports nothing until every chunk has been authenticated. Resolves with the account key's seed. */
export async function restoreArchive(
  context: MessagingContext,
  { id: archiveId, chunk_count: chunkCount }: Schemas['Archive'],
  key: Uint8Array,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  const { api, crypto, jobs, sql, transactions } = context;
  let accountSeed: Uint8Array | undefined;
  sql.delete(restoredChunks).run();
  try {
    for (let index = 0; index < chunkCount; index++) {
      const { ciphertext } = await api.backups.downloadChunk(archiveId, index);
      const position = { archiveId, index, isLast: index === chunkCount - 1 };
      const plaintext = decryptChunk(crypto, key, position, decodeBase64(ciphertext));
      sql.insert(restoredChunks).values({ chunkIndex: index, plaintext }).run();
      onProgress?.((index + 1) / (2 * chunkCount));
    }
    for (let index = 0; index < chunkCount; index++) {
      transactions.run(() => {
        for (const record of takeRecords(context, index)) {
          if (record.type === 'account') accountSeed = record.seed;
          else importRecord(context, record);
        }
      });
      onProgress?.((chunkCount + index + 1) / (2 * chunkCount));
      await jobs.yieldToEventLoop();
    }
  } finally {
    sql.delete(restoredChunks).run();
  }
  if (!accountSeed)
    throw new BackupError('backup_corrupted', `Archive ${archiveId} has no account key`);
  return accountSeed;
}
