import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import type { MediaHandle } from '@/platform/mediaEngine';
import { useToast } from '@/shared/hooks';
import {
  computeTileLayout,
  LOCAL_IDENTITY,
  type Corner,
  type Size,
  type VideoTile,
  type Zoom,
} from '@/shared/services/media';

import { stageViewAtom } from '../state';
import { buildStagePages, type StageSlot, type StageSnapshot } from '../utils/stagePages';
import { clampNumber, clampZoom, NO_ZOOM } from '../utils/zoom';
import { useIsInBackground } from './useBackgroundVideo';

export const PAGER_HEIGHT = 44;

export interface StageSource {
  session: { context: { media: MediaHandle } };
  snapshot: StageSnapshot;
}

export interface StageTile extends StageSlot {
  video: VideoTile;
}

export interface StageLayout {
  tiles: StageTile[];
  pageIndex: number;
  pageCount: number;
  turnPage: (offset: number) => void;
  corner: Corner;
  setCorner: (corner: Corner) => void;
  /** `null` unless the page shows a shared screen. */
  zoom: Zoom | null;
  changeZoom: (getZoom: (zoom: Zoom) => Zoom) => void;
}

/** Lays out the current page in `size`, and tells the media session which video to draw where. */
export function useStageLayout(
  { session, snapshot }: StageSource,
  size: Size,
  isMinimised: boolean,
): StageLayout {
  const view = useAtomValue(stageViewAtom);
  const { showError } = useToast();
  const [corner, setCorner] = useState<Corner>({ isTop: true, isStart: false });

  const pages = buildStagePages(snapshot, isMinimised ? 'speaker' : view);
  // The page and zoom reset whenever a participant starts or stops sharing a screen.
  const presenters = snapshot.attendees
    .filter(({ isSharingScreen }) => isSharingScreen)
    .map(({ identity }) => identity)
    .join();
  const [selection, setSelection] = useState({ presenters, pageIndex: 0, zoom: NO_ZOOM });
  if (selection.presenters !== presenters)
    setSelection({ presenters, pageIndex: 0, zoom: NO_ZOOM });

  const pageCount = isMinimised ? 1 : pages.length;
  const pageIndex = Math.min(selection.pageIndex, pageCount - 1);
  const slots = pages[pageIndex]?.slots.slice(0, isMinimised ? 1 : undefined) ?? [];
  const isSpotlight = pages[pageIndex]?.kind === 'spotlight';
  const area = { ...size, height: size.height - (pageCount > 1 ? PAGER_HEIGHT : 0) };
  const zoom = slots[0]?.source === 'screen' && !isMinimised ? selection.zoom : null;
  const rectangles = computeTileLayout(
    area,
    isSpotlight
      ? { kind: 'spotlight', floatingCorner: corner }
      : { kind: 'grid', tileCount: slots.length },
  );

  const tiles = rectangles.flatMap((rectangle, index): StageTile[] => {
    const slot = slots[index];
    if (!slot) return [];
    const video = {
      identity: slot.attendee.isLocal ? LOCAL_IDENTITY : slot.attendee.identity,
      source: slot.source,
      rectangle,
      isFloating: isSpotlight && index > 0,
      zoom: (index === 0 && zoom) || undefined,
    };
    return [{ ...slot, video }];
  });

  const serialisedTiles = JSON.stringify(
    useIsInBackground() ? [] : tiles.map((tile) => tile.video),
  );
  useEffect(() => {
    session.context.media.session
      .execute({ type: 'setTiles', tiles: JSON.parse(serialisedTiles) })
      .catch(showError);
  }, [serialisedTiles, session, showError]);

  return {
    tiles,
    pageIndex,
    pageCount,
    turnPage: (offset) =>
      setSelection({
        presenters,
        pageIndex: clampNumber(pageIndex + offset, 0, pageCount - 1),
        zoom: NO_ZOOM,
      }),
    corner,
    setCorner,
    zoom,
    changeZoom: (getZoom) =>
      setSelection((current) => ({ ...current, zoom: clampZoom(getZoom(current.zoom), area) })),
  };
}
