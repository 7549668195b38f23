import { formatMagnitude, hasMinusSign, type FloatNotation } from './floatFormat';
import { convertInteger, type IntegerBitCount, type IntegerValue } from './integers';
import type { ByteSink } from './outputBuffer';
import { padField, type Alignment } from './padding';
import { DEFAULT_FLAGS, FORMAT_FLAGS, INTEGER_FLAGS, StreamState } from './streamState';
import { CHARACTERS } from './utf8';

const DEFAULT_PRECISION = 6;

/** `std::ostream`: formats values as libstdc++ does. A stream in an error state writes nothing. */
export class OutputStream {
  /** `freopen` and `open` replace it. */
  sink: ByteSink;
  readonly state: StreamState;

  constructor(sink: ByteSink, state = new StreamState()) {
    this.sink = sink;
    this.state = state;
  }

  /** `put`, `write` and `endl`, which neither pad nor reset the width. */
  writeUnformatted(bytes: string): void {
    if (this.state.errorBits === 0) this.sink.write(bytes);
  }

  writeString(bytes: string): void {
    const state = this.state;
    if ((state.width | state.errorBits) === 0) this.sink.write(bytes);
    else this.writeField('', bytes);
  }

  /** `code` may be signed or unsigned. */
  writeChar(code: number): void {
    const state = this.state;
    if ((state.width | state.errorBits) === 0) this.sink.write(CHARACTERS[code & 0xff]);
    else this.writeField('', CHARACTERS[code & 0xff]);
  }

  writeBool(value: boolean | number): void {
    if (this.state.flags & FORMAT_FLAGS.boolalpha) this.writeString(value ? 'true' : 'false');
    else this.writeInteger(value ? 1 : 0, 64, true);
  }

  /** `suffix` is written after the number, unformatted. */
  writeInteger(
    value: IntegerValue,
    bitCount: IntegerBitCount,
    isSigned: boolean,
    suffix?: string
  ): void {
    const state = this.state;
    if ((state.width | state.errorBits) === 0 && (state.flags & INTEGER_FLAGS) === DEFAULT_FLAGS) {
      this.sink.write(value + (suffix || ''));
      return;
    }
    this.writeFormattedInteger(value, bitCount, isSigned);
    if (suffix) this.writeUnformatted(suffix);
  }

  private writeFormattedInteger(
    value: IntegerValue,
    bitCount: IntegerBitCount,
    isSigned: boolean
  ): void {
    const { state } = this;
    const { flags } = state;
    const radix = state.getRadix();
    if (radix === 10) {
      if (value < 0) this.writeField('-', '' + -value);
      else this.writeField(isSigned && flags & FORMAT_FLAGS.showpos ? '+' : '', '' + value);
      return;
    }
    const digits = this.applyCase(convertInteger(value, bitCount, false).toString(radix));
    if (!(flags & FORMAT_FLAGS.showbase) || digits === '0') this.writeField('', digits);
    else if (radix === 8) this.writeField('', '0' + digits);
    else this.writeField(this.applyCase('0x'), digits);
  }

  /** Also writes a `float` or a `long double`. */
  writeDouble(value: number): void {
    const { flags, precision } = this.state;
    const notation = getNotation(flags);
    const magnitude = formatMagnitude(
      value,
      notation,
      precision < 0 ? DEFAULT_PRECISION : precision,
      (flags & FORMAT_FLAGS.showpoint) !== 0
    );
    const positiveSign = flags & FORMAT_FLAGS.showpos ? '+' : '';
    this.writeField(
      hasMinusSign(value) ? '-' : positiveSign,
      notation === 'f' ? magnitude : this.applyCase(magnitude)
    );
  }

  private applyCase(text: string): string {
    return this.state.flags & FORMAT_FLAGS.uppercase ? text.toUpperCase() : text;
  }

  private writeField(prefix: string, body: string): void {
    const state = this.state;
    if (state.errorBits !== 0) return;
    const { width } = state;
    state.width = 0;
    this.sink.write(
      width > 0
        ? padField(prefix, body, width, state.fill, getAlignment(state.flags))
        : prefix + body
    );
  }
}

function getNotation(flags: number): FloatNotation {
  if (flags & FORMAT_FLAGS.fixed) return flags & FORMAT_FLAGS.scientific ? 'a' : 'f';
  return flags & FORMAT_FLAGS.scientific ? 'e' : 'g';
}

function getAlignment(flags: number): Alignment {
  const adjustFlags = flags & FORMAT_FLAGS.adjustfield;
  if (adjustFlags === FORMAT_FLAGS.left) return 'left';
  return adjustFlags === FORMAT_FLAGS.internal ? 'internal' : 'right';
}
