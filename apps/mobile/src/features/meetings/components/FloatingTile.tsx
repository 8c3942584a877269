import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/shared/components';
import type { Corner, Size } from '@/shared/services/media';
import { getDirectionSign } from '@/shared/utils/getDirectionSign';
import { useStyles } from '@/theme';

import type { StageTile } from '../hooks/useStageLayout';
import { createStyles } from './styles/FloatingTile.styles';
import { getTileStyle, TileLabels, TilePlaceholder } from './Tile';

const NO_OFFSET = { x: 0, y: 0 };

interface FloatingTileProps {
  tile: StageTile;
  area: Size;
  corner: Corner;
  onMove: (corner: Corner) => void;
}

/** The small tile of the spotlight layout. Dragging or tapping moves it to another corner. */
export function FloatingTile({ tile, area, corner, onMove }: FloatingTileProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const [offset, setOffset] = useState(NO_OFFSET);
  const { x, y, width, height } = tile.video.rectangle;

  const dragGesture = Gesture.Pan()
    .withTestId('tile-drag')
    .runOnJS(true)
    .onChange(({ translationX, translationY }) => setOffset({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) =>
      onMove({
        isStart: x + width / 2 + translationX * getDirectionSign() < area.width / 2,
        isTop: y + height / 2 + translationY < area.height / 2,
      }),
    )
    .onFinalize(() => setOffset(NO_OFFSET));

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={getTileStyle(tile)}>
        {(!tile.attendee.isCameraOn || tile.attendee.isVideoPaused) && (
          <TilePlaceholder tile={tile} />
        )}
        <TileLabels tile={tile} />
        <Touchable
          aria-label={t('stage.moveTile')}
          onPress={() => onMove({ isTop: corner.isStart, isStart: !corner.isTop })}
          style={[
            styles.outline,
            offset !== NO_OFFSET && styles.dragged,
            { transform: [{ translateX: offset.x }, { translateY: offset.y }] },
          ]}
        />
      </View>
    </GestureDetector>
  );
}
