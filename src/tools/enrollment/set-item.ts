/** Returns a copy of `items` with `item` at `index`. An index of `items.length` appends. */
export function setItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}
