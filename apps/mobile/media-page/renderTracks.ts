import type { Track } from 'livekit-client';

import type { LiveKitSession, VideoView } from '@/shared/services/media/LiveKitSession';
import { radii } from '@/theme/tokens';

function createTrackElement(track: Track): HTMLElement {
  const frame = document.createElement('div');
  frame.append(track.attach(document.createElement(track.kind === 'audio' ? 'audio' : 'video')));
  return frame;
}

function positionVideo(frame: HTMLElement, { tile, isMirrored }: VideoView): void {
  const { x, y, width, height } = tile.rectangle;
  const { scale = 1, translateX = 0, translateY = 0 } = tile.zoom ?? {};
  frame.style.cssText = `
    position: absolute; inset-inline-start: ${x}px; top: ${y}px; z-index: ${tile.isFloating ? 1 : 0};
    width: ${width}px; height: ${height}px; overflow: hidden; border-radius: ${radii.lg}px`;
  (frame.firstElementChild as HTMLElement).style.cssText = `
    width: 100%; height: 100%; object-fit: ${tile.source === 'screen' ? 'contain' : 'cover'};
    transform: translate(${translateX}px, ${translateY}px) scale(${isMirrored ? -scale : scale}, ${scale})`;
}

/** Keeps one element in `container` per track. Returns the function that stops and removes them. */
function renderTracks<Item extends { track: Track }>(
  session: LiveKitSession,
  container: HTMLElement,
  getItems: () => Item[],
  updateElement?: (element: HTMLElement, item: Item) => void,
): () => void {
  const elements = new Map<Track, HTMLElement>();

  const renderItems = (items: Item[]): void => {
    for (const [track, element] of elements) {
      if (items.some((item) => item.track === track)) continue;
      track.detach(element.firstElementChild as HTMLMediaElement);
      element.remove();
      elements.delete(track);
    }
    for (const item of items) {
      const element =
        elements.get(item.track) ?? container.appendChild(createTrackElement(item.track));
      elements.set(item.track, element);
      updateElement?.(element, item);
    }
  };
  const handleChange = (): void => renderItems(getItems());

  handleChange();
  session.trackEvents.on('change', handleChange);
  return () => {
    session.trackEvents.off('change', handleChange);
    renderItems([]);
  };
}

export function renderVideo(session: LiveKitSession, container: HTMLElement): () => void {
  return renderTracks(session, container, session.getVideoViews, positionVideo);
}

export function playAudio(session: LiveKitSession): () => void {
  const getItems = (): { track: Track }[] => session.getAudioTracks().map((track) => ({ track }));
  return renderTracks(session, document.body, getItems);
}
