import type { MessagePayload, UpdatePayload } from '../payloads';
import type { NewMessage } from '../store/messages';

type MessageFields = Pick<NewMessage, 'content' | 'replyToId' | 'isForwarded' | 'disappearSeconds'>;

/** The columns that a payload determines, for both its sender and its recipients. */
export function getMessageFields(
  payload: Exclude<MessagePayload, UpdatePayload>,
  disappearSeconds: number | null,
): MessageFields {
  if (payload.type === 'timer') {
    const notice = { type: 'timerChanged', disappearSeconds: payload.disappearSeconds } as const;
    return { content: { kind: 'system', notice } };
  }
  const { content, replyToId = null, isForwarded = false } = payload;
  return { content, replyToId, isForwarded, disappearSeconds };
}
