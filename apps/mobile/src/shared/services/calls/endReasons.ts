import type { SystemEndReason } from '@/platform/callService';

import type { Call, CallEndReason } from './types';

export const SYSTEM_END_REASONS: Record<CallEndReason, SystemEndReason> = {
  hung_up: 'remoteEnded',
  completed: 'remoteEnded',
  declined: 'remoteEnded',
  busy: 'remoteEnded',
  unanswered: 'unanswered',
  missed: 'unanswered',
  answered_elsewhere: 'answeredElsewhere',
  declined_elsewhere: 'declinedElsewhere',
  failed: 'failed',
};

export function isCallOnDevice(call: Call, deviceId: string): boolean {
  return call.caller_device_id === deviceId || call.callee_device_id === deviceId;
}

/** Returns why `call` is over for `deviceId`, or `null` if it continues there. */
export function getEndReason(call: Call, deviceId: string): CallEndReason | null {
  const { state } = call;
  if (state === 'ringing') return null;
  if (state === 'active' || state === 'completed') {
    if (!isCallOnDevice(call, deviceId)) return 'answered_elsewhere';
    return state === 'active' ? null : state;
  }
  if (call.caller_device_id === deviceId) return state === 'cancelled' ? 'completed' : state;
  return state === 'declined' ? 'declined_elsewhere' : 'missed';
}
