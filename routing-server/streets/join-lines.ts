import type { Point } from '@/features/regions/tile-format';

const keyOf = ({ x, y }: Point): string => `${x} ${y}`;

export function isClosed(line: Point[]): boolean {
  return line.length > 3 && keyOf(line[0]) === keyOf(line[line.length - 1]);
}

/** Joins lines that meet end to end. A `directed` line is never turned round. */
export function joinLines(lines: Point[][], { directed = false } = {}): Point[][] {
  const byEnd = new Map<string, Point[][]>();
  for (const line of lines) {
    for (const key of [keyOf(line[0]), keyOf(line[line.length - 1])]) {
      byEnd.set(key, [...(byEnd.get(key) ?? []), line]);
    }
  }
  const unused = new Set(lines);

  /** Lengthens `chain` at its end, which is its start when it is held `backwards`. */
  function extend(chain: Point[], backwards: boolean): Point[] {
    while (!isClosed(chain)) {
      const key = keyOf(chain[chain.length - 1]);
      const startsHere = (line: Point[]): boolean => keyOf(line[0]) === key;
      const next = byEnd
        .get(key)
        ?.find((line) => unused.has(line) && (!directed || startsHere(line) !== backwards));
      if (!next) break;
      unused.delete(next);
      for (const point of (startsHere(next) ? next : [...next].reverse()).slice(1)) {
        chain.push(point);
      }
    }
    return chain;
  }

  const chains: Point[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line], false).reverse(), true).reverse());
  }
  return chains;
}
