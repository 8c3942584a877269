export * from './attachments';
export * from './chat';
export * from './delivery';
export * from './keys';
