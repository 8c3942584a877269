/** Read models for screens. Times are milliseconds since the Unix epoch. */

export type MessageState = 'queued' | 'sent' | 'delivered' | 'read' | 'failed';

/** `changed`: the key of a verified contact changed, and sending waits for `acceptKeyChange`. */
export type VerificationState = 'unverified' | 'verified' | 'changed';

export interface Profile {
  id: string;
  displayName: string;
  email: string;
  organisationName: string | null;
  isEmailConfirmed: boolean;
  isDeleted: boolean;
}

export interface Contact extends Profile {
  isBlocked: boolean;
  verification: VerificationState;
}

export interface AttachmentInfo {
  /** Identifies the file to the attachment service, for progress, download and opening. */
  id: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface MediaPreview {
  width: number;
  height: number;
  durationMs?: number;
  /** A base64 JPEG of at most `MAX_THUMBNAIL_LENGTH` characters. */
  thumbnail?: string;
}

export interface TextContent {
  kind: 'text';
  text: string;
}

export interface FileContent {
  kind: 'file';
  attachment: AttachmentInfo;
  caption: string;
  /** Present for a photo or a video. */
  media?: MediaPreview;
}

export interface VoiceContent {
  kind: 'voice';
  attachment: AttachmentInfo;
  durationMs: number;
  /** At most `MAX_WAVEFORM_LENGTH` amplitudes in 0..1. */
  waveform: number[];
}

export interface PollContent {
  kind: 'poll';
  question: string;
  options: string[];
  isMultipleChoice: boolean;
}

/** The message's `senderId` is the user who acted, or whose key changed. */
export type SystemNotice =
  | { type: 'groupCreated'; name: string }
  | { type: 'groupRenamed'; name: string }
  | { type: 'membersAdded'; userIds: string[] }
  | { type: 'membersRemoved'; userIds: string[] }
  | { type: 'memberLeft' }
  | { type: 'administratorChanged'; userId: string; isAdministrator: boolean }
  | { type: 'memberKeyApproved'; userId: string }
  | { type: 'timerChanged'; disappearSeconds: number | null }
  | { type: 'keyChanged' };

export type MessageContent =
  | TextContent
  | FileContent
  | VoiceContent
  | PollContent
  | { kind: 'system'; notice: SystemNotice }
  | { kind: 'deleted' }
  /** The sender was asked to resend. The content is replaced in place when they do. */
  | { kind: 'undecryptable' };

export interface Reaction {
  emoji: string;
  userIds: string[];
  isOwn: boolean;
}

export interface PollResults {
  /** The voters of each option, by option index. */
  voterIds: string[][];
  voterCount: number;
  ownOptionIndexes: number[];
}

export interface Quote {
  messageId: string;
  /** `null` when the quoted message has expired, was deleted or is not on this device. */
  original: { senderId: string; senderName: string; content: MessageContent } | null;
}

/** What a list needs for layout. A row reads the rest with `getMessage`. */
export interface MessageEntry {
  id: string;
  senderId: string;
  kind: MessageContent['kind'];
  sentAt: number;
}

export interface MessageSummary {
  id: string;
  conversationId: string;
  senderId: string;
  senderName: string;
  isOwn: boolean;
  content: MessageContent;
  sentAt: number;
  /** For an incoming message: `delivered` until it is read here, then `read`. */
  state: MessageState;
}

export interface Message extends MessageSummary {
  /** The error code that refused the message if `state` is `failed`, or else an update to it. */
  failureCode: string | null;
  isEdited: boolean;
  isForwarded: boolean;
  disappearSeconds: number | null;
  expiresAt: number | null;
  quote: Quote | null;
  reactions: Reaction[];
  pollResults: PollResults | null;
}

export interface MessageWindow {
  /** Oldest first. */
  entries: MessageEntry[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Why the composer is unavailable. */
export type SendRestriction =
  | 'blocked'
  | 'peerDeleted'
  | 'notMember'
  /** This user's key changed, and a group administrator has not approved it yet. */
  | 'awaitingApproval';

export interface Conversation {
  id: string;
  type: 'direct' | 'group';
  /** The group's name or the peer's display name. */
  title: string;
  /** The other user of a direct conversation. */
  peer: Contact | null;
  /** The peer has not set up a phone, so messages stay queued. */
  isPeerWithoutKeys: boolean;
  memberCount: number;
  isAdministrator: boolean;
  sendRestriction: SendRestriction | null;
  disappearSeconds: number | null;
  isMuted: boolean;
  isPinned: boolean;
  isArchived: boolean;
  unreadCount: number;
  draft: string;
  voiceDraft: VoiceContent | null;
  lastMessage: MessageSummary | null;
  lastActivityAt: number;
}

/** Only `archived` has archived conversations. */
export type ConversationFilter = 'all' | 'unread' | 'groups' | 'archived';

export interface GroupMember extends Contact {
  isAdministrator: boolean;
  /** The member's key changed. They get no group keys until `approveMemberKey`. */
  isAwaitingApproval: boolean;
}

export interface SafetyNumber {
  /** 60 decimal digits, equal on both phones. */
  digits: string;
  qrPayload: string;
}

/** `malformed`: the input is neither 60 digits nor a Conclave verification QR code. */
export type VerificationResult = 'match' | 'mismatch' | 'malformed';

export interface IncomingMessage extends MessageSummary {
  conversationType: Conversation['type'];
  conversationTitle: string;
  isMuted: boolean;
  isDisappearing: boolean;
}
