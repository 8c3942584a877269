import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { avatarColors, sizes, useStyles } from '@/theme';

import { getInitials, selectByHash } from '../utils';
import { createStyles } from './styles/Avatar.styles';

interface AvatarProps {
  name: string;
  size?: number;
  isGroup?: boolean;
}

export function Avatar({ name, size = sizes.avatar, isGroup = false }: AvatarProps): ReactNode {
  const styles = useStyles(createStyles);
  const { background, foreground } = selectByHash(name, avatarColors);
  const initials = isGroup ? '' : getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { color: foreground, fontSize: size * 0.36, lineHeight: size * 0.5 },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <Ionicons name={isGroup ? 'people' : 'person'} size={size * 0.46} color={foreground} />
      )}
    </View>
  );
}
