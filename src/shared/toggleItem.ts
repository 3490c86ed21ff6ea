/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item)
    ? items.filter(otherItem => otherItem !== item)
    : [...items, item];
