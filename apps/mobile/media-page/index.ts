// The entry point of the page that runs high-security rooms. build.js bundles it into the app.
import { LiveKitSession } from '@/shared/services/media/LiveKitSession';
import type {
  PageCommand,
  PageConfig,
  PageMessage,
  PageRequest,
} from '@/shared/services/media/pageMessages';
import type { MediaEvents } from '@/shared/services/media/types';

import { createWorkerFrameCryptor } from './frameCryptor';
import { playAudio, renderVideo } from './renderTracks';

declare const FRAME_WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(message: string): void };

const EVENT_NAMES = ['snapshot', 'data', 'mutedRemotely', 'disconnected'] as const;

let session: LiveKitSession | undefined;

function postToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function openSession(config: PageConfig): void {
  document.dir = config.isRightToLeft ? 'rtl' : 'ltr';
  session = new LiveKitSession(config, createWorkerFrameCryptor(FRAME_WORKER_SOURCE, 256));
  for (const name of EVENT_NAMES) {
    session.events.on(name, (...args: MediaEvents[typeof name]) =>
      postToApp({ type: 'event', name, args }),
    );
  }
  renderVideo(session, document.body);
  playAudio(session);
}

async function runCommand(command: PageCommand): Promise<void> {
  if (command.type === 'open') return openSession(command.config);
  if (!session) throw new Error(`The command ${command.type} requires an open session`);
  await (command.type === 'close' ? session.close() : session.execute(command));
}

function receiveRequest(serialisedRequest: string): void {
  const { id, command } = JSON.parse(serialisedRequest) as PageRequest;
  runCommand(command).then(
    () => postToApp({ type: 'result', id }),
    (error: unknown) => postToApp({ type: 'result', id, errorMessage: String(error) }),
  );
}

Object.assign(window, { receiveRequest });
postToApp({ type: 'loaded' });
