import type { CallService } from '@/platform/callService';
import type { MediaHandle } from '@/platform/mediaEngine';

import type { Schemas } from '../api';
import type { CallsApi } from '../api/calls';
import type { MediaSnapshot } from '../media';
import type { Profile } from '../messaging/models';
import type { CallKeys } from './CallKeys';

export type Call = Schemas['Call'];
export type CallPeer = Pick<Profile, 'id' | 'displayName'>;

export interface CallContext {
  /** Names the call to the system. The server's id differs if both users dialled at once. */
  id: string;
  peer: CallPeer;
  hasVideo: boolean;
  deviceId: string;
  api: CallsApi;
  keys: CallKeys;
  media: MediaHandle;
  callService: CallService;
  leaveMeeting: () => Promise<void>;
}

export type CallEndReason =
  /** This phone hung up, cancelled or declined. */
  | 'hung_up'
  /** The peer or the server ended the call. */
  | 'completed'
  | 'declined'
  | 'busy'
  | 'unanswered'
  | 'missed'
  | 'answered_elsewhere'
  | 'declined_elsewhere'
  | 'failed';

export interface OpenCallSnapshot {
  /** `dialling` lasts until the server has accepted the call, and `outgoing` until an answer. */
  status: 'incoming' | 'dialling' | 'outgoing' | 'connecting' | 'connected' | 'reconnecting';
  /** When the status times out, by this phone's clock. `null` while connected. */
  deadlineMs: number | null;
  connectedAtMs: number | null;
  media: MediaSnapshot;
}

export interface EndedCallSnapshot {
  status: 'ended';
  reason: CallEndReason;
  /** The cause, if `reason` is `failed`. */
  error?: unknown;
}

export type CallSnapshot = OpenCallSnapshot | EndedCallSnapshot;
