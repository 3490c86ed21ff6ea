import { useState } from 'react';

type ItemSheet<Item> = {
  /** Null until the first opening. It outlives `isOpen`, for the closing animation. */
  item: Item | null;
  isOpen: boolean;
  openSheet: (item: Item) => void;
  closeSheet: () => void;
};

/** The state of one sheet that edits whichever item of a list was pressed. */
export const useItemSheet = <Item>(): ItemSheet<Item> => {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (pressedItem: Item): void => {
    setItem(pressedItem);
    setIsOpen(true);
  };
  return { item, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
};
