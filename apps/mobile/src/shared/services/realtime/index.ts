export type { ClientFrame, ServerFrame } from './frames';
export { RealtimeClient } from './RealtimeClient';
