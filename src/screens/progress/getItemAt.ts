/** `items.at(index)`, for an index that the caller knows to exist. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}.`);
  return item;
}
