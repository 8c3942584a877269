export type { ClientEvents, ClientFrame, ServerEvents, ServerFrame } from './frames';
export { RealtimeClient, type RealtimeStatus } from './RealtimeClient';
