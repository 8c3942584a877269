import type { ReactNode } from 'react';
import { View } from 'react-native';

import { resampleWaveform } from '@/shared/utils/waveform';
import { useStyles } from '@/theme';

import { createStyles } from './styles/Waveform.styles';

const BAR_COUNT = 28;
const MIN_BAR_HEIGHT = 3;
const BAR_HEIGHT_RANGE = 23;

interface WaveformProps {
  amplitudes: number[];
  playedFraction: number;
}

export function Waveform({ amplitudes, playedFraction }: WaveformProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.waveform}>
      {resampleWaveform(amplitudes, BAR_COUNT).map((amplitude, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < playedFraction * BAR_COUNT && styles.played,
            { height: MIN_BAR_HEIGHT + amplitude * BAR_HEIGHT_RANGE },
          ]}
        />
      ))}
    </View>
  );
}
