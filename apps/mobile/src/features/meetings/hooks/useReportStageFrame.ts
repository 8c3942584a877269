import { useFocusEffect } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { stageFrameAtom } from '../state';

const ESTIMATED_HEADER_HEIGHT = 60;
const ESTIMATED_TOOLBAR_HEIGHT = 72;

/**
 * Returns the layout handler of the view over which the meeting's video is drawn. Until it is
 * called, the video is drawn between the estimated header and toolbar of the room.
 */
export function useReportStageFrame({ isOverPreJoin = false } = {}): (
  event: LayoutChangeEvent,
) => void {
  const setStageFrame = useSetAtom(stageFrameAtom);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = insets.top + ESTIMATED_HEADER_HEIGHT;
  const height = window.height - top - insets.bottom - ESTIMATED_TOOLBAR_HEIGHT;
  const [frame, setFrame] = useState({ top, height });

  useFocusEffect(
    useCallback(() => {
      setStageFrame({ ...frame, isOverPreJoin });
      return () => setStageFrame(null);
    }, [frame, isOverPreJoin, setStageFrame]),
  );
  return ({ nativeEvent: { layout } }) => {
    // A screen that is covered by another reports no height.
    if (layout.height > 0) setFrame({ top: layout.y, height: layout.height });
  };
}
