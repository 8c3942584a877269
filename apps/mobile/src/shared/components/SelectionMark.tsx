import type { ReactNode } from 'react';

import { Icon } from './Icon';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  check: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface SelectionMarkProps {
  isSelected: boolean;
  variant?: keyof typeof ICONS;
}

export function SelectionMark({ isSelected, variant = 'radio' }: SelectionMarkProps): ReactNode {
  const { selected, unselected } = ICONS[variant];
  return (
    <Icon name={isSelected ? selected : unselected} color={isSelected ? 'primary' : 'textMuted'} />
  );
}
