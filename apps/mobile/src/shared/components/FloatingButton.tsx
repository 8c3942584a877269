import type { ReactNode } from 'react';

import { useStyles } from '@/theme';

import { IconButton, type IconButtonProps } from './IconButton';
import { createStyles } from './styles/FloatingButton.styles';

/** Bottom padding that lets the last list row scroll above the button. */
export const FLOATING_BUTTON_INSET = 92;

export function FloatingButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>,
): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <IconButton
      {...props}
      size={56}
      color="onPrimary"
      backgroundColor="primary"
      style={styles.button}
    />
  );
}
