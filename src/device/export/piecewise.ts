/** `value` is an FFmpeg expression. It holds from `from` until the next piece; the first holds from the start. */
export type Piece = { from: number; value: string | number };

/**
 * One FFmpeg expression for all the pieces, which are in order of `variable`. It is a binary
 * search, so a frame of an hour's clip costs a dozen comparisons.
 */
export function piecewise(variable: 'n' | 'N' | 't', pieces: Piece[]): string {
  const steps = pieces.filter((piece, index) => piece.value !== pieces[index - 1]?.value);
  function search(low: number, high: number): string {
    if (high - low === 1) return String(steps[low].value);
    const middle = (low + high) >> 1;
    const test = `lt(${variable},${Number(steps[middle].from.toFixed(3))})`;
    return `if(${test},${search(low, middle)},${search(middle, high)})`;
  }
  return search(0, steps.length);
}
