/** What a slice's header says. */
export type Slice = {
  /** It opens a picture. */
  first: boolean;
  key: boolean;
  /** The same in every slice of a picture; what the next picture's is follows from it. */
  number: number;
  /** Later pictures are predicted from it. */
  reference: boolean;
  /** Its place in the order of showing, modulo the codec's `orderWrap`. */
  order: number;
  /** The order of showing begins anew with it. */
  restarts: boolean;
};

/** A NAL unit is a slice, or comes before or after its picture's slices. */
export type UnitRole = 'slice' | 'before' | 'after';

/** As much of a video codec's syntax as tells its pictures from other bytes. */
export type Codec = {
  /** By a unit's first byte; none for a byte that opens no unit. */
  roles: (UnitRole | undefined)[];
  /** Null when the header is impossible. */
  readSlice(unit: Uint8Array): Slice | null;
  /** Whether an encoder could write the picture `next` straight after `last`. */
  follows(last: Slice, next: Slice): boolean;
  orderWrap: number;
};
