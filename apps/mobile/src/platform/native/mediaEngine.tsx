// This import installs polyfills that livekit-client needs when it loads, so it comes first.
import { registerGlobals, RNE2EEManager, RNKeyProvider } from '@livekit/react-native';
import { RTCView, ScreenCapturePickerView, type MediaStream } from '@livekit/react-native-webrtc';
import { createRef, useSyncExternalStore, type ComponentRef, type ReactNode } from 'react';
import { findNodeHandle, NativeModules, Platform, StyleSheet, View } from 'react-native';

import {
  LiveKitSession,
  type FrameCryptor,
  type VideoView,
} from '@/shared/services/media/LiveKitSession';
import { radii } from '@/theme';

import type { MediaEngine } from '../mediaEngine';
import { getMediaConfig } from './mediaConfig';

// `mediaAudio` configures the audio session of a meeting, and the system call screen that of a call.
registerGlobals({ autoConfigureAudioSession: false });

const styles = StyleSheet.create({
  tile: { position: 'absolute', overflow: 'hidden', borderRadius: radii.lg },
  video: { flex: 1 },
});

/** AES-128-GCM: the native module ignores `keySize`. Its senders always use key index 0. */
function createFrameCryptor(): FrameCryptor {
  const keyProvider = new RNKeyProvider({ sharedKey: true, ratchetWindowSize: 0 });
  return {
    roomOptions: { e2eeManager: new RNE2EEManager(keyProvider) },
    setKey: async (key, keyIndex) => {
      await keyProvider.setSharedKey(key, keyIndex);
    },
    dispose: () => keyProvider.dispose(),
  };
}

function TileVideo({ view: { tile, track, isMirrored } }: { view: VideoView }): ReactNode {
  const { x, y, width, height } = tile.rectangle;
  const { scale = 1, translateX = 0, translateY = 0 } = tile.zoom ?? {};
  const stream = track.mediaStream as MediaStream | undefined;
  return (
    <View style={[styles.tile, { start: x, top: y, width, height }]}>
      <RTCView
        streamURL={stream?.toURL()}
        objectFit={tile.source === 'screen' ? 'contain' : 'cover'}
        mirror={isMirrored}
        zOrder={tile.isFloating ? 1 : 0}
        style={[styles.video, { transform: [{ translateX }, { translateY }, { scale }] }]}
      />
    </View>
  );
}

export const mediaEngine: MediaEngine = {
  createSession({ isEncrypted }) {
    const session = new LiveKitSession(
      getMediaConfig(),
      isEncrypted ? createFrameCryptor() : undefined,
    );
    const pickerRef = createRef<ComponentRef<typeof ScreenCapturePickerView>>();

    // On iOS a screen track carries frames only after the user starts the broadcast extension.
    let wasSharingScreen = false;
    session.events.on('snapshot', ({ isSharingScreen }) => {
      if (Platform.OS === 'ios' && isSharingScreen && !wasSharingScreen) {
        NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(pickerRef.current));
      }
      wasSharingScreen = isSharingScreen;
    });

    function subscribeToTracks(listener: () => void): () => void {
      session.trackEvents.on('change', listener);
      return () => session.trackEvents.off('change', listener);
    }

    function Surface(): ReactNode {
      const views = useSyncExternalStore(subscribeToTracks, session.getVideoViews);
      return (
        <View style={StyleSheet.absoluteFill}>
          {views.map((view) => (
            <TileVideo key={view.key} view={view} />
          ))}
          {Platform.OS === 'ios' && <ScreenCapturePickerView ref={pickerRef} />}
        </View>
      );
    }

    return { session, Surface };
  },
};
