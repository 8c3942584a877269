import type { Message } from '@/shared/services/messaging/models';

import { getEditableText } from './describeMessage';

interface MessagePermissions {
  /** Covers replies and reactions. */
  canRespond: boolean;
  canCopy: boolean;
  canForward: boolean;
  canEdit: boolean;
  canDeleteForEveryone: boolean;
}

export function getMessagePermissions(
  { content, state, isOwn }: Message,
  canSend: boolean,
): MessagePermissions {
  const isSent = state !== 'queued' && state !== 'failed';
  const canRespond = canSend && isSent && ['text', 'file', 'voice', 'poll'].includes(content.kind);
  return {
    canRespond,
    canCopy: getEditableText(content) !== '',
    canForward: isSent && ['text', 'file', 'voice'].includes(content.kind),
    canEdit: canRespond && isOwn && ['text', 'file'].includes(content.kind),
    canDeleteForEveryone: canRespond && isOwn,
  };
}
