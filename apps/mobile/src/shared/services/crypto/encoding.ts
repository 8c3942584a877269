export type TupleField = Uint8Array | string | number;

const LENGTH_PREFIX_BYTES = 4;
const INTEGER_BYTES = 8;
const UINT32_RANGE = 2 ** 32;
// Below the argument limit of `String.fromCharCode` on every engine.
const BASE64_BLOCK_BYTES = 8192;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_BLOCK_BYTES) {
    const block = bytes.subarray(offset, offset + BASE64_BLOCK_BYTES);
    binary += Reflect.apply(String.fromCharCode, null, block);
  }
  return btoa(binary);
}

export function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/** Not constant-time: compare public values only. */
export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function encodeField(field: TupleField): Uint8Array {
  if (typeof field === 'string') return encodeUtf8(field);
  if (typeof field !== 'number') return field;
  if (!Number.isSafeInteger(field) || field < 0) {
    throw new RangeError(`A numeric tuple field must be a non-negative integer, got ${field}`);
  }
  const bytes = new Uint8Array(INTEGER_BYTES);
  createView(bytes).setUint32(0, Math.floor(field / UINT32_RANGE));
  createView(bytes).setUint32(4, field % UINT32_RANGE);
  return bytes;
}

/** Prefixes each field with its 32-bit length. Strings are UTF-8; integers are 64-bit big-endian. */
export function encodeTuple(fields: readonly TupleField[]): Uint8Array {
  const encodedFields = fields.map(encodeField);
  const result = new Uint8Array(
    encodedFields.reduce((total, field) => total + LENGTH_PREFIX_BYTES + field.length, 0),
  );
  const view = createView(result);
  let offset = 0;
  for (const field of encodedFields) {
    view.setUint32(offset, field.length);
    result.set(field, offset + LENGTH_PREFIX_BYTES);
    offset += LENGTH_PREFIX_BYTES + field.length;
  }
  return result;
}

/** Reads the fields of `encodeTuple` in order. Throws `RangeError` on malformed input. */
export class TupleReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  hasNext(): boolean {
    return this.offset < this.bytes.length;
  }

  readBytes(expectedLength?: number): Uint8Array {
    const length = createView(this.bytes).getUint32(this.offset);
    const start = this.offset + LENGTH_PREFIX_BYTES;
    if (start + length > this.bytes.length || length !== (expectedLength ?? length)) {
      throw new RangeError(`The tuple field at offset ${this.offset} has invalid length ${length}`);
    }
    this.offset = start + length;
    return this.bytes.subarray(start, this.offset);
  }

  readString(): string {
    return decodeUtf8(this.readBytes());
  }

  readInteger(): number {
    const view = createView(this.readBytes(INTEGER_BYTES));
    return view.getUint32(0) * UINT32_RANGE + view.getUint32(4);
  }

  assertEnd(): void {
    if (this.hasNext()) throw new RangeError(`The tuple has extra data at offset ${this.offset}`);
  }
}

/** JSON in which a byte array is `{"$bytes": base64}`. For local state and backups. */
export function stringifyWithBytes(value: unknown): string {
  return JSON.stringify(value, (_key, item: unknown) =>
    item instanceof Uint8Array ? { $bytes: encodeBase64(item) } : item,
  );
}

export function parseWithBytes<Value>(text: string): Value {
  return JSON.parse(text, (_key, item) =>
    typeof item?.$bytes === 'string' ? decodeBase64(item.$bytes) : item,
  );
}
