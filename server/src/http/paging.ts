export const PAGE_SIZE = 50;

/** Takes the rows of a query limited to `PAGE_SIZE + 1`; the extra one shows that more follow. */
export function pageOf<Item>(
  found: Item[],
  cursorOf: (last: Item) => string,
): { items: Item[]; next: string | null } {
  const items = found.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, next: last && found.length > PAGE_SIZE ? cursorOf(last) : null };
}
