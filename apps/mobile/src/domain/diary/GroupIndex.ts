const EMPTY_GROUP: readonly never[] = [];

/** `before` is undefined for an insertion, and `after` for a removal. */
export type Replacement<Item> = { before: Item | undefined; after: Item | undefined };

/**
 * Sorted groups of items by key. An update replaces the arrays of the groups that it touches and
 * keeps all others, so array identity tells a component whether its group changed.
 */
export class GroupIndex<Item> {
  private readonly groups = new Map<string, readonly Item[]>();
  private readonly getKey: (item: Item) => string;
  private readonly compareItems: (first: Item, second: Item) => number;

  constructor(getKey: (item: Item) => string, compareItems: (first: Item, second: Item) => number) {
    this.getKey = getKey;
    this.compareItems = compareItems;
  }

  getGroup(key: string): readonly Item[] {
    return this.groups.get(key) ?? EMPTY_GROUP;
  }

  /** The keys of all non-empty groups. */
  listKeys(): string[] {
    return [...this.groups.keys()];
  }

  /** Returns the keys of the groups that changed. */
  replaceItems(replacements: readonly Replacement<Item>[] = []): string[] {
    const changedGroups = new Map<string, Item[]>();
    const getChangedGroup = (item: Item): Item[] => {
      const key = this.getKey(item);
      let group = changedGroups.get(key);
      if (!group) {
        group = this.getGroup(key).slice();
        changedGroups.set(key, group);
      }
      return group;
    };

    replacements.forEach(({ before, after }) => {
      if (before) {
        const group = getChangedGroup(before);
        group.splice(group.indexOf(before), 1);
      }
      if (after) getChangedGroup(after).push(after);
    });

    changedGroups.forEach((group, key) => {
      if (group.length === 0) this.groups.delete(key);
      else this.groups.set(key, group.sort(this.compareItems));
    });
    return [...changedGroups.keys()];
  }
}
