import { atom } from 'jotai';

import type { CallSession } from '@/shared/services/calls';

/** The call whose screen the user has left. */
export const minimisedCallAtom = atom<CallSession | null>(null);
