import { atom } from 'jotai';

import type { StageView } from './utils/stagePages';

/** The area of the window that the room screen leaves for video; `null` while it is not shown. */
export const stageFrameAtom = atom<{ top: number; height: number } | null>(null);

export const stageViewAtom = atom<StageView>('grid');

/** Keeps a guest's name for a retry or a rejoin. */
export const guestNameAtom = atom('');

export const areCaptionsHiddenAtom = atom(false);
