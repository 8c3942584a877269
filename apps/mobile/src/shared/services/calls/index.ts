export { CallManager } from './CallManager';
export type { CallSession } from './CallSession';
export type * from './types';
