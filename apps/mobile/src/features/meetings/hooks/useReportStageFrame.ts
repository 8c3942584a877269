import { useFocusEffect } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { stageFrameAtom } from '../state';

/** Returns the layout handler of the view over which the meeting's video is drawn. */
export function useReportStageFrame(): (event: LayoutChangeEvent) => void {
  const setStageFrame = useSetAtom(stageFrameAtom);
  const [frame, setFrame] = useState<{ top: number; height: number } | null>(null);

  useFocusEffect(
    useCallback(() => {
      setStageFrame(frame);
      return () => setStageFrame(null);
    }, [frame, setStageFrame]),
  );
  return ({ nativeEvent: { layout } }) => {
    // A screen that is covered by another reports no height.
    if (layout.height > 0) setFrame({ top: layout.y, height: layout.height });
  };
}
