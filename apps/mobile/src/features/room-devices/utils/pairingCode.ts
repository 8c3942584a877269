import type { PairingRequest } from '@/shared/services/api/roomDevices';

const PAIRING_CODE_LENGTH = 8;
const QR_CONTENT_PATTERN = /^conclave-room:1:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):(\w{8})$/i;

/** Returns `null` for a QR code that is not a pairing code. */
export function parsePairingQr(content: string): PairingRequest | null {
  const [, deviceId, code] = QR_CONTENT_PATTERN.exec(content.trim()) ?? [];
  return code ? { device_id: deviceId, code } : null;
}

/** Like the server, it ignores letter case, character width, spaces and dashes. */
export function isPairingCode(input: string): boolean {
  return input.normalize('NFKC').replace(/[^a-z\d]/gi, '').length === PAIRING_CODE_LENGTH;
}
