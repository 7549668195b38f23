/** The constants of `std::ios` that select a format, with libstdc++'s values. */
export const FORMAT_FLAGS = {
  boolalpha: 0x1,
  dec: 0x2,
  fixed: 0x4,
  hex: 0x8,
  internal: 0x10,
  left: 0x20,
  oct: 0x40,
  right: 0x80,
  scientific: 0x100,
  showbase: 0x200,
  showpoint: 0x400,
  showpos: 0x800,
  skipws: 0x1000,
  unitbuf: 0x2000,
  uppercase: 0x4000,
  adjustfield: 0xb0,
  basefield: 0x4a,
  floatfield: 0x104,
} as const;

export const DEFAULT_FLAGS = FORMAT_FLAGS.dec | FORMAT_FLAGS.skipws;
/** The flags that can change how an unpadded integer is written. */
export const INTEGER_FLAGS = ~(FORMAT_FLAGS.floatfield | FORMAT_FLAGS.adjustfield);
export const EOF_BIT = 0x2;
export const FAIL_BIT = 0x4;

/** A manipulator replaces the flags under `mask` with `flags`. */
export type FlagManipulator = { flags: number; mask: number };

const { adjustfield, basefield, floatfield } = FORMAT_FLAGS;

/** The manipulators that take no argument, by their name in `std`. */
export const FLAG_MANIPULATORS = new Map<string, FlagManipulator>([
  ['defaultfloat', { flags: 0, mask: floatfield }],
  ['hexfloat', { flags: floatfield, mask: floatfield }],
]);
for (const name of ['fixed', 'scientific'] as const) {
  FLAG_MANIPULATORS.set(name, { flags: FORMAT_FLAGS[name], mask: floatfield });
}
for (const name of ['dec', 'hex', 'oct'] as const) {
  FLAG_MANIPULATORS.set(name, { flags: FORMAT_FLAGS[name], mask: basefield });
}
for (const name of ['left', 'right', 'internal'] as const) {
  FLAG_MANIPULATORS.set(name, { flags: FORMAT_FLAGS[name], mask: adjustfield });
}
for (const name of [
  'boolalpha',
  'showbase',
  'showpoint',
  'showpos',
  'skipws',
  'unitbuf',
  'uppercase',
] as const) {
  FLAG_MANIPULATORS.set(name, { flags: FORMAT_FLAGS[name], mask: FORMAT_FLAGS[name] });
  FLAG_MANIPULATORS.set(`no${name}`, { flags: 0, mask: FORMAT_FLAGS[name] });
}

/** `std::ios`: a stream's format and error state. Both directions of a stringstream share one. */
export class StreamState {
  /**
   * True only for `cin` and `cout`, until a read fails or anything changes how an integer or a
   * string is read or written. Until then, generated code may use their buffers directly.
   */
  isPlain = false;
  flags = DEFAULT_FLAGS;
  /** Set by `setw`; the next formatted operation resets it. */
  width = 0;
  precision = 6;
  /** One byte. */
  fill = ' ';
  /** `rdstate()`: EOF_BIT and FAIL_BIT. */
  errorBits = 0;

  /** `setf`, and with `flags` 0, `unsetf`. Returns the previous flags. */
  setFlags(flags: number, mask = flags): number {
    const previousFlags = this.flags;
    this.flags = (previousFlags & ~mask) | (flags & mask);
    if ((this.flags & INTEGER_FLAGS) !== DEFAULT_FLAGS) this.isPlain = false;
    return previousFlags;
  }

  /** Returns the previous width. */
  setWidth(width: number): number {
    const previousWidth = this.width;
    this.width = width;
    this.isPlain = false;
    return previousWidth;
  }

  /** `setbase`. */
  setRadix(radix: number): void {
    const { oct, dec, hex } = FORMAT_FLAGS;
    const flagsByRadix: Partial<Record<number, number>> = { 8: oct, 10: dec, 16: hex };
    this.setFlags(flagsByRadix[radix] ?? 0, basefield);
  }

  getRadix(): number {
    const baseFlags = this.flags & basefield;
    if (baseFlags === FORMAT_FLAGS.hex) return 16;
    return baseFlags === FORMAT_FLAGS.oct ? 8 : 10;
  }

  /** `fail()`; a stream converts to the opposite of this. */
  hasFailed(): boolean {
    return (this.errorBits & FAIL_BIT) !== 0;
  }

  /** `eof()`. */
  hasReachedEnd(): boolean {
    return (this.errorBits & EOF_BIT) !== 0;
  }

  /** `good()`. */
  isGood(): boolean {
    return this.errorBits === 0;
  }

  /** `clear()`. */
  clearErrors(): void {
    this.errorBits = 0;
  }
}
