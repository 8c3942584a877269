import type { DeviceCommands, KeySetup } from './keys/types';
import type {
  Contact,
  Conversation,
  ConversationFilter,
  GroupMember,
  IncomingMessage,
  MediaPreview,
  Message,
  MessageSummary,
  MessageWindow,
  PollContent,
  Profile,
  SafetyNumber,
  TextContent,
  VerificationResult,
  VoiceContent,
} from './models';
import type { SecretService } from './secretTypes';

export type Unsubscribe = () => void;

/** Each query names the scope that is notified when its result may have changed. */
export type ChangeScope =
  | 'conversationList'
  | 'blockedContacts'
  | `conversation:${string}`
  | `messageList:${string}`
  | `message:${string}`
  | `members:${string}`
  | `contact:${string}`
  | `typing:${string}`
  | `presence:${string}`;

/** Synchronous, indexed reads of the local database. */
export interface MessagingQueries {
  /**
   * Scope `conversationList`. Pinned first, then by last activity. `search` matches titles.
   * The filters `any` and `muted` include archived conversations, and `muted` deleted ones too.
   */
  listConversationIds(options: {
    filter: ConversationFilter | 'any' | 'muted';
    search?: string;
    limit: number;
  }): string[];
  /** Scope `conversationList`. Counts conversations that are unread, and neither muted nor archived. */
  countUnreadConversations(): number;
  /** Scope `conversation:ID`. */
  getConversation(conversationId: string): Conversation | null;
  /**
   * Scope `messageList:ID`. Without an anchor: the newest `olderCount` messages. With one: the
   * anchor, `olderCount` messages before it and `newerCount` after it. Raise a count to page.
   */
  getMessageWindow(
    conversationId: string,
    options: { anchorMessageId?: string; olderCount: number; newerCount?: number },
  ): MessageWindow;
  /** Scope `message:ID`. */
  getMessage(messageId: string): Message | null;
  /** The message below the unread divider. Read it once, before `markRead`. */
  getFirstUnreadMessageId(conversationId: string): string | null;
  /** Matches word prefixes, ignoring case and accents. Newest first. */
  searchMessages(options: {
    text: string;
    conversationId?: string;
    limit: number;
  }): MessageSummary[];
  /** Scope `members:ID`. Administrators first, then by name. */
  listMembers(conversationId: string): GroupMember[];
  /** Scope `contact:ID`. Knows this user, and everyone in their conversations. */
  getContact(userId: string): Contact | null;
  /** Scope `conversationList`. The peers of direct conversations, most recent first. */
  listRecentContacts(limit: number): Contact[];
  /** Scope `blockedContacts`. */
  listBlockedContacts(): Contact[];
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type VoiceRecording = Omit<VoiceContent, 'attachment'> & { file: LocalFile };

export type OutgoingContent =
  | TextContent
  | PollContent
  | { kind: 'file'; file: LocalFile; caption: string; media?: MediaPreview }
  | VoiceRecording;

export interface SendOptions {
  replyToId?: string;
}

/** These work offline: they resolve once the change is stored and queued. */
export interface MessageCommands {
  /** Resolves with the message id. */
  sendMessage(
    conversationId: string,
    content: OutgoingContent,
    options?: SendOptions,
  ): Promise<string>;
  forwardMessage(messageId: string, conversationIds: string[]): Promise<void>;
  /** Replaces the text of an own text message, or the caption of an own file. */
  editMessage(messageId: string, text: string): Promise<void>;
  deleteForEveryone(messageId: string): Promise<void>;
  /** Removes the message from this device. For a queued message, also cancels the send. */
  deleteLocally(messageId: string): Promise<void>;
  /** Queues a `failed` message, or the refused updates to a message, again. */
  retryMessage(messageId: string): Promise<void>;
  /** A user has one reaction per message; `null` removes it. */
  setReaction(messageId: string, emoji: string | null): Promise<void>;
  /** Replaces this user's vote; an empty list withdraws it. */
  castVote(messageId: string, optionIndexes: number[]): Promise<void>;
}

/** These work offline. Mute, pin, archive and deletion also reach this user's other devices. */
export interface ConversationCommands {
  /** Returns the conversation id. It joins the Chats list with its first message or draft. */
  openDirectConversation(peer: Profile): string;
  /** Marks every received message as read and starts their timers. Cheap when none is unread. */
  markRead(conversationId: string): void;
  setMuted(conversationId: string, isMuted: boolean): void;
  setPinned(conversationId: string, isPinned: boolean): void;
  /** Sending a message unarchives, and so does receiving one unless the conversation is muted. */
  setArchived(conversationId: string, isArchived: boolean): void;
  /** Deletes the history and cancels queued messages. The next message lists the chat again. */
  deleteConversation(conversationId: string): Promise<void>;
  setTimer(conversationId: string, disappearSeconds: number | null): Promise<void>;
}

/** A conversation has at most one unsent text and one unsent recording, on this device only. */
export interface DraftCommands {
  saveText(conversationId: string, text: string): void;
  /** Copies the recording's file. */
  saveRecording(conversationId: string, recording: VoiceRecording): Promise<void>;
  /** The recording stays a draft when this rejects. */
  sendRecording(conversationId: string, options?: SendOptions): Promise<void>;
  discardRecording(conversationId: string): void;
}

/** These need the server. All but `createGroup` and `leaveGroup` are for administrators. */
export interface GroupCommands {
  /** Resolves with the conversation id. `memberIds` excludes this user. */
  createGroup(name: string, memberIds: string[]): Promise<string>;
  renameGroup(conversationId: string, name: string): Promise<void>;
  addMembers(conversationId: string, userIds: string[]): Promise<void>;
  removeMember(conversationId: string, userId: string): Promise<void>;
  setAdministrator(conversationId: string, userId: string, isAdministrator: boolean): Promise<void>;
  approveMemberKey(conversationId: string, userId: string): Promise<void>;
  leaveGroup(conversationId: string): Promise<void>;
}

export interface ReportInput {
  userId: string;
  reason: 'spam' | 'abuse' | 'other';
  note: string;
  /** With the reporter's consent: the conversation whose last 10 messages are attached. */
  attachedConversationId?: string;
}

export interface ContactCommands {
  /** Fetches the contact's key when none is pinned yet. */
  getSafetyNumber(userId: string): Promise<SafetyNumber>;
  /** `input` is a scanned QR payload or 60 digits as typed. A match marks the contact verified. */
  verifyContact(userId: string, input: string): Promise<VerificationResult>;
  clearVerification(userId: string): void;
  /** Moves `changed` to `unverified` and releases the messages queued for this contact. */
  acceptKeyChange(userId: string): void;
  setBlocked(userId: string, isBlocked: boolean): Promise<void>;
  reportUser(report: ReportInput): Promise<void>;
}

/** Typing and presence are held in memory only. */
export interface ActivityService {
  /** Call on every keystroke: it is throttled. */
  reportTyping(conversationId: string): void;
  /** Scope `typing:ID`. */
  getTypingUserIds(conversationId: string): string[];
  /** Keeps `isOnline(userId)` current until the returned function is called. */
  watchPresence(userId: string): Unsubscribe;
  /** Scope `presence:ID`. */
  isOnline(userId: string): boolean;
}

export interface MessagingService {
  keys: KeySetup;
  devices: DeviceCommands;
  queries: MessagingQueries;
  messages: MessageCommands;
  conversations: ConversationCommands;
  drafts: DraftCommands;
  groups: GroupCommands;
  contacts: ContactCommands;
  activity: ActivityService;
  secrets: SecretService;
  /** `listener` runs once after each committed transaction that touched `scope`. */
  subscribe(scope: ChangeScope, listener: () => void): Unsubscribe;
  /** New unread messages from other users, for notifications. */
  onIncomingMessage(handler: (message: IncomingMessage) => void): Unsubscribe;
  /** Ids of messages that were read, deleted or expired, whose notifications must go. */
  onMessagesDismissed(handler: (messageIds: string[]) => void): Unsubscribe;
  /** Fetches everything that this device has missed. It also runs on each connection. */
  synchronise(): Promise<void>;
  /** Starts sending, receiving and sweeping. The device must have keys. */
  start(): void;
  /** Resolves when no work is in progress, so that the database can be closed. */
  stop(): Promise<void>;
}
