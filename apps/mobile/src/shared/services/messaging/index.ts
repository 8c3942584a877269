export { createMessagingContext } from './context';
export { createMessagingService } from './messagingService';
export type { MessagingService } from './types';
