import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/shared/components';
import { getDirectionSign } from '@/shared/utils/getDirectionSign';
import { useStyles } from '@/theme';

import { createStyles } from './styles/SwipeToReply.styles';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
/** The edge of the screen that belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactNode {
  const styles = useStyles(createStyles);
  const directionSign = getDirectionSign();
  const distance = useSharedValue(0);

  const handleSwipe = (): void => {
    void Haptics.selectionAsync();
    onReply();
  };
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ [directionSign === 1 ? 'left' : 'right']: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE * directionSign)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) =>
      distance.set(clamp(translationX * directionSign, 0, MAX_DISTANCE)),
    )
    .onEnd(() => {
      if (distance.get() >= REPLY_DISTANCE) scheduleOnRN(handleSwipe);
      distance.set(withTiming(0, { duration: 180 }));
    });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * directionSign }],
  }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" size={20} color="textMuted" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
