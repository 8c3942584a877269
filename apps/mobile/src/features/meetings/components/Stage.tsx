import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import type { Size } from '@/shared/services/media';

import { useStageLayout, type StageSource } from '../hooks/useStageLayout';
import { StageOverlay } from './StageOverlay';

interface StageProps extends StageSource {
  size: Size;
  isMinimised: boolean;
  isVideoOnly?: boolean;
}

export function Stage({ size, isMinimised, isVideoOnly, ...room }: StageProps): ReactNode {
  const layout = useStageLayout(room, size, isMinimised);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return isVideoOnly ? null : <StageOverlay size={size} layout={layout} />;
}
