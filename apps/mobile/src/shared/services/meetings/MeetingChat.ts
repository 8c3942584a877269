import { MAX_MEETING_MESSAGE_LENGTH } from '@/shared/utils/meetingLimits';

import type { MediaSession } from '../media';
import { SnapshotStore } from './SnapshotStore';

const MAX_MESSAGE_COUNT = 1000;

export interface MeetingChatMessage {
  id: number;
  /** `null` for this phone's own message. */
  sender: { name: string; isGuest: boolean } | null;
  text: string;
  receivedAtMs: number;
}

export interface MeetingChatState {
  messages: MeetingChatMessage[];
  unreadCount: number;
  draft: string;
}

export interface ChatCipher {
  encryptText(senderIdentity: string, text: string): string;
  /** Returns `null` unless a recent room key authenticates `payload`. */
  decryptText(senderIdentity: string, payload: string): string | null;
}

interface MeetingChatOptions {
  media: MediaSession;
  localIdentity: string;
  cipher?: ChatCipher;
  /** Returns `null` for a sender whose messages are not shown. */
  getSender: (identity: string) => MeetingChatMessage['sender'];
}

/** Messages travel over the relay's data channel and are stored nowhere. */
export class MeetingChat extends SnapshotStore<MeetingChatState> {
  private nextMessageId = 0;

  constructor(private readonly options: MeetingChatOptions) {
    super({ messages: [], unreadCount: 0, draft: '' });
    options.media.events.on('data', ({ senderIdentity, text: payload }) => {
      const sender = options.getSender(senderIdentity);
      const text = options.cipher ? options.cipher.decryptText(senderIdentity, payload) : payload;
      if (sender && text) this.appendMessage(sender, text.slice(0, MAX_MEETING_MESSAGE_LENGTH));
    });
  }

  setDraft(draft: string): void {
    this.setSnapshot({ ...this.getSnapshot(), draft });
  }

  /** Restores the draft if it cannot be sent. */
  async sendDraft(): Promise<void> {
    const { media, cipher, localIdentity } = this.options;
    const text = this.getSnapshot().draft.trim();
    this.setDraft('');
    try {
      const payload = cipher ? cipher.encryptText(localIdentity, text) : text;
      await media.execute({ type: 'sendData', text: payload });
    } catch (error) {
      this.setDraft(text + this.getSnapshot().draft);
      throw error;
    }
    this.appendMessage(null, text);
  }

  markRead(): void {
    if (this.getSnapshot().unreadCount > 0)
      this.setSnapshot({ ...this.getSnapshot(), unreadCount: 0 });
  }

  private appendMessage(sender: MeetingChatMessage['sender'], text: string): void {
    const { messages, unreadCount, draft } = this.getSnapshot();
    const message = { id: this.nextMessageId++, sender, text, receivedAtMs: Date.now() };
    this.setSnapshot({
      messages: [...messages, message].slice(-MAX_MESSAGE_COUNT),
      unreadCount: sender ? unreadCount + 1 : unreadCount,
      draft,
    });
  }
}
