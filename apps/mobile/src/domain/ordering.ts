type Ordered = { order: number };

export function compareByOrder(first: Ordered, second: Ordered): number {
  return first.order - second.order;
}

/** Deletions leave gaps in `order`, so the item count is not a safe next value. */
export function getNextOrder(items: readonly Ordered[]): number {
  return items.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
