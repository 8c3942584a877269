import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type TextProps } from './Text';

interface SpokenTextProps extends TextProps {
  language: string;
}

/** Text laid out in the direction of its own language, whatever the interface language is. */
export function SpokenText({ language, style, ...textProps }: SpokenTextProps): ReactNode {
  const direction = useTranslation().i18n.dir(language);
  return (
    <View style={{ direction }}>
      <Text style={[{ writingDirection: direction }, style]} {...textProps} />
    </View>
  );
}
