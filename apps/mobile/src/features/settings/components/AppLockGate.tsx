import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { InertView } from '@/shared/components';
import { AppCoveredContext, useAppServices, useIsAppCovered } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useAppLock } from '../hooks/useAppLock';
import { AppLockCover } from './AppLockCover';
import { createStyles } from './styles/AppLockGate.styles';

const isExemptScreenShownAtom = atom(false);

/** Covers `children` without unmounting them, so calls continue and drafts stay. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked, isContentHidden } = useAppLock();
  const isExemptScreenShown = useAtomValue(isExemptScreenShownAtom);
  const hasCover = isContentHidden && !isExemptScreenShown;
  return (
    <>
      <InertView isInert={hasCover}>
        <AppCoveredContext value={isContentHidden}>{children}</AppCoveredContext>
      </InertView>
      {hasCover && <AppLockCover isLocked={isLocked} />}
    </>
  );
}

/** Hides a screen that a transition to or from an exempt screen would otherwise reveal. */
export function LockedLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const isCovered = useIsAppCovered();
  return (
    <InertView isInert={isCovered} style={isCovered && styles.hidden}>
      {children}
    </InertView>
  );
}

/** Removes the cover while its screen is focused. */
export function LockExemptLayout({ children }: PropsWithChildren): ReactNode {
  const { meetings } = useAppServices();
  const setIsExemptScreenShown = useSetAtom(isExemptScreenShownAtom);
  const isCovered = useIsAppCovered();
  // A meeting's video is drawn above every screen, so only the cover can hide it.
  const isInMeeting = useSyncExternalStore(meetings.subscribe, meetings.getSnapshot) !== null;
  const isExempt = useIsFocused() && !isInMeeting;

  useEffect(() => {
    setIsExemptScreenShown(isExempt);
    return () => setIsExemptScreenShown(false);
  }, [isExempt, setIsExemptScreenShown]);

  return <AppCoveredContext value={isCovered && !isExempt}>{children}</AppCoveredContext>;
}
