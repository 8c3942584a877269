import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton, Text } from '@/shared/components';
import type { Size } from '@/shared/services/media';
import { getDirectionSign } from '@/shared/utils/getDirectionSign';
import { spacing, useStyles } from '@/theme';

import { PAGER_HEIGHT, type StageLayout } from '../hooks/useStageLayout';
import { NO_ZOOM } from '../utils/zoom';
import { FloatingTile } from './FloatingTile';
import { createStyles } from './styles/StageOverlay.styles';
import { getTileStyle, TileLabels, TilePlaceholder } from './Tile';

const PAGE_SWIPE_DISTANCE = 60;
const BUTTON_ZOOM_SCALE = 2.5;

interface StageOverlayProps {
  size: Size;
  layout: StageLayout;
}

/** Everything around the video itself: placeholders, labels, paging and zoom. */
export function StageOverlay({ size, layout }: StageOverlayProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { tiles, pageIndex, pageCount, turnPage, corner, setCorner, zoom, changeZoom } = layout;
  const isZoomed = zoom !== null && zoom.scale > 1;
  const fixedTiles = tiles.filter((tile) => !tile.video.isFloating);
  const floatingTile = tiles.find((tile) => tile.video.isFloating);

  const panGesture = Gesture.Pan()
    .withTestId('stage-pan')
    .enabled(isZoomed || pageCount > 1)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      if (!isZoomed) return;
      changeZoom(({ scale, translateX, translateY }) => ({
        scale,
        translateX: translateX + changeX,
        translateY: translateY + changeY,
      }));
    })
    .onEnd(({ translationX }) => {
      if (isZoomed || Math.abs(translationX) < PAGE_SWIPE_DISTANCE) return;
      turnPage(-Math.sign(translationX) * getDirectionSign());
    });
  const pinchGesture = Gesture.Pinch()
    .withTestId('stage-pinch')
    .enabled(zoom !== null)
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      changeZoom((current) => ({ ...current, scale: current.scale * scaleChange })),
    );

  return (
    <>
      {fixedTiles.map((tile) => (
        <View key={tile.video.identity} style={getTileStyle(tile)}>
          <TilePlaceholder tile={tile} />
        </View>
      ))}
      <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
        <View collapsable={false} style={styles.foreground}>
          {fixedTiles.map((tile) => (
            <View key={tile.video.identity} style={getTileStyle(tile)}>
              <TileLabels
                tile={tile}
                isHighlighted={fixedTiles.length > 1 && tile.attendee.isSpeaking}
              />
            </View>
          ))}
          {floatingTile && (
            <FloatingTile tile={floatingTile} area={size} corner={corner} onMove={setCorner} />
          )}
          {zoom && (
            <IconButton
              icon={isZoomed ? 'contract-outline' : 'expand-outline'}
              label={t(isZoomed ? 'stage.zoomOut' : 'stage.zoomIn')}
              backgroundColor="scrim"
              iconSize={20}
              onPress={() =>
                changeZoom(() => ({ ...NO_ZOOM, scale: isZoomed ? 1 : BUTTON_ZOOM_SCALE }))
              }
              style={[styles.zoomButton, { bottom: PAGER_HEIGHT + spacing.sm }]}
            />
          )}
          {pageCount > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon="chevron-back"
                label={t('stage.previousPage')}
                iconSize={20}
                isDisabled={pageIndex === 0}
                onPress={() => turnPage(-1)}
              />
              <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.5}>
                {t('stage.page', { page: pageIndex + 1, pageCount })}
              </Text>
              <IconButton
                icon="chevron-forward"
                label={t('stage.nextPage')}
                iconSize={20}
                isDisabled={pageIndex === pageCount - 1}
                onPress={() => turnPage(1)}
              />
            </View>
          )}
        </View>
      </GestureDetector>
    </>
  );
}
