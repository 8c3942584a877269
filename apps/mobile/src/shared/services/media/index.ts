// LiveKitSession is not exported: on a phone, livekit-client must load after its polyfills.
export type { MediaSession } from './MediaSession';
export { watchQuality } from './qualityReports';
export { getDisplayedStep } from './qualitySteps';
export { computeTileLayout, type Corner } from './tileLayout';
export * from './types';
