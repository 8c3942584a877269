/** `automatic` is the iOS route: a connected headset, or else the speaker. */
export type AudioRoute = 'speaker' | 'earpiece' | 'headset' | 'bluetooth' | 'automatic';

export interface OngoingNotification {
  title: string;
  body: string;
}

/** The phone's audio session for a meeting, which continues while the app is in the background. */
export interface MediaAudio {
  startSession(notification: OngoingNotification): Promise<void>;
  stopSession(): Promise<void>;
  listRoutes(): Promise<AudioRoute[]>;
  getCurrentRoute(): Promise<AudioRoute>;
  selectRoute(route: AudioRoute): Promise<void>;
}
