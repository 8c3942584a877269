import { atom } from 'jotai';

import type { StageView } from './utils/stagePages';

interface StageFrame {
  top: number;
  height: number;
  /** The video appears over Pre-join, just before the room screen replaces it. */
  isOverPreJoin: boolean;
}

/** The area of the window that the focused screen leaves for video, if any. */
export const stageFrameAtom = atom<StageFrame | null>(null);

export const stageViewAtom = atom<StageView>('grid');

/** Keeps a guest's name for a retry or a rejoin. */
export const guestNameAtom = atom('');

export const areCaptionsHiddenAtom = atom(false);
