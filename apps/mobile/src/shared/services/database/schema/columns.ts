import { customType } from 'drizzle-orm/sqlite-core';

import { parseWithBytes, stringifyWithBytes } from '../../crypto/encoding';

/** Drizzle's own `blob` needs Node's `Buffer`. */
export const bytes = customType<{ data: Uint8Array }>({
  dataType: () => 'blob',
  fromDriver: (value) => new Uint8Array(value as Uint8Array),
});

/** A JSON value that may contain byte arrays. */
export const jsonWithBytes = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: stringifyWithBytes,
  fromDriver: parseWithBytes,
});
