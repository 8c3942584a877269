export type MessagingErrorCode =
  | 'message_too_long'
  | 'invalid_message'
  | 'message_not_found'
  | 'conversation_not_found'
  | 'send_restricted'
  /** The message's deletion for everyone is still queued, and would be lost with it. */
  | 'deletion_pending'
  /** The key of a verified contact changed, and `acceptKeyChange` has not been called. */
  | 'key_changed'
  | 'invalid_group_name'
  | 'group_too_large'
  | 'not_administrator'
  /** The user has not finished setting up a phone, so there is no key to encrypt to. */
  | 'user_has_no_keys'
  /** The server supplied keys or a roster whose signatures do not verify. */
  | 'untrusted_keys';

/** A command was refused on the phone. Refusals by the server surface as API errors. */
export class MessagingError extends Error {
  constructor(
    readonly code: MessagingErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'MessagingError';
  }
}
