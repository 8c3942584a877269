import { useCallback, useState } from 'react';

interface SheetSelection<Item> {
  /** Stays set after `close`, so that the sheet keeps its content while it animates out. */
  item: Item | null;
  isOpen: boolean;
  open: (item: Item) => void;
  close: () => void;
}

/** The state of one sheet that serves every row of a list. */
export function useSheetSelection<Item>(): SheetSelection<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return { item, isOpen, open, close };
}
