import type { ReactNode } from 'react';

import { meetingTheme, ThemeContext } from '@/theme';

import { useMeetingEvents } from '../hooks/useMeetingEvents';
import { useMeetingSession } from '../hooks/useMeetingSession';
import { StageWindow } from './StageWindow';

/** Mounted once, above the navigator, so that a meeting continues on every screen. */
export function MeetingOverlay(): ReactNode {
  const session = useMeetingSession();
  useMeetingEvents();
  if (!session) return null;
  return (
    <ThemeContext value={meetingTheme}>
      <StageWindow session={session} />
    </ThemeContext>
  );
}
