import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  value?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  /** `false` entries are omitted, so that a caller can write `condition && action`. */
  actions: readonly (SheetAction | false)[];
  /** Rendered above the actions. */
  children?: ReactNode;
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {children}
      {actions
        .filter((action) => action !== false)
        .map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
