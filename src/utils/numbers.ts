export function clamp(value: number, low: number, high: number): number {
  return Math.max(low, Math.min(high, value));
}

/** How many of the items, which are in order of their key, have a key of at most `limit`. */
export function countUpTo<T>(
  items: ArrayLike<T>,
  limit: number,
  keyOf: (item: T) => number = Number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyOf(items[middle]) <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}
