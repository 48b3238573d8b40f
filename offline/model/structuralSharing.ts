import isDeepEqual from "fast-deep-equal";

/** Returns `previous` if its content equals that of `next`, so that subscribers can skip it. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isDeepEqual(previous, next) ? previous : next;
}

/** Applies `reuseIfEqual` to each item, matched by id, and then to the list. */
export function reuseEqualItems<Item extends { id: string }>(
  previous: Item[] | undefined,
  next: Item[],
): Item[] {
  if (previous === undefined) return next;
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) => reuseIfEqual(previousById.get(item.id), item));
  return reuseIfEqual(previous, items);
}
