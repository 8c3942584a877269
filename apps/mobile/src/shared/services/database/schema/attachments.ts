import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { bytes } from './columns';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    status: text({ enum: ['uploading', 'remote', 'downloading', 'local'] }).notNull(),
    name: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    key: bytes().notNull(),
    uploadId: text(),
    /** The digest of the whole file. Null until the upload is complete. */
    digest: bytes(),
    /** The checkpoint from which a transfer resumes. */
    transferredPartCount: integer().notNull().default(0),
    partialDigest: bytes(),
  },
  (table) => [index('attachments_by_status').on(table.status)],
);
