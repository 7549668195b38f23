import { Algorithms } from './algorithms';
import { restoreSlots, saveSlots } from './algorithms/slots';
import * as bits from './bits';
import { CallStack } from './callStack';
import { CHARACTER_CLASS_TABLE } from './characterClasses';
import { compare } from './comparisons';
import { Bitset } from './containers/bitset';
import { ByteString, createString } from './containers/byteString';
import { Deque } from './containers/deque';
import { LinkedList } from './containers/linkedList';
import { nodes } from './containers/nodes';
import { PriorityQueue } from './containers/priorityQueue';
import { swapContents } from './containers/sequence';
import { SortedContainer } from './containers/sortedContainer';
import { createVector } from './containers/vector';
import { CStrings } from './cstrings';
import type { Deadline } from './deadline';
import { destroyArray, Temporaries } from './destruction';
import { Exceptions } from './exceptions';
import { fail } from './failures';
import { Heap } from './heap';
import {
  convertInteger,
  convertToDouble,
  convertToOffset,
  createWideArithmetic,
} from './integerArithmetic';
import { CHARACTERS, decodeUtf8 } from './io';
import { math } from './math';
import { Memory } from './memory';
import { createNumbers } from './numbers';
import { createPointers } from './pointers';
import { Process } from './process';
import { bytes } from './rawBytes';
import type { StandardStreams } from './standardStreams';
import { Stdio } from './stdio';
import { NULL, type Pointer, type Value } from './storage';
import { manipulators, Streams } from './streams';
import { createStrings } from './strings';

/** The parts that keep no state, which every run shares. */
const STATELESS_RUNTIME = {
  NULL,
  fail,
  math,
  bits: { ...bits },
  slots: { saveSlots, restoreSlots },
  bytes,
  compare,
  nodes,
  manipulators,
  swapContents,
  destroyArray,
  characters: CHARACTERS,
  characterClasses: CHARACTER_CLASS_TABLE,
  integers: { convertInteger, convertToDouble, convertToOffset },
  typedArrays: {
    Int8Array,
    Uint8Array,
    Int16Array,
    Uint16Array,
    Int32Array,
    Uint32Array,
    Float64Array,
  },
  Bitset,
  createString,
  createVector,
  Deque,
  LinkedList,
  PriorityQueue,
  SortedContainer,
};

/** Finds the number or text in a thrown value, for the message when nothing catches it. */
function describeThrownValue(value: Value, cstrings: CStrings): string {
  if (typeof value !== 'object' || value === null) return String(value);
  if ('storage' in value)
    return (value as Pointer).storage instanceof Int8Array
      ? decodeUtf8(cstrings.read(value as Pointer, 0))
      : '';
  const text = [value, ...Object.values(value)].find(part => part instanceof ByteString);
  return text ? decodeUtf8(text.getText()) : '';
}

/** Creates everything that generated code can name. */
export function createRuntime(deadline: Deadline, standardStreams: StandardStreams) {
  const memory = new Memory(deadline);
  const cstrings = new CStrings(memory);
  const streams = new Streams(memory, standardStreams);
  const exceptions = new Exceptions(value => describeThrownValue(value, cstrings));
  const { cin, cout, cerr, outputBuffer } = standardStreams;
  return {
    ...STATELESS_RUNTIME,
    deadline,
    memory,
    cstrings,
    streams,
    cin,
    cout,
    cerr,
    outputBuffer,
    stdinBatch: standardStreams.inputBuffer.integerBatch,
    int64: createWideArithmetic(64, true, memory),
    uint64: createWideArithmetic(64, false, memory),
    int128: createWideArithmetic(128, true, memory),
    uint128: createWideArithmetic(128, false, memory),
    algorithms: new Algorithms(deadline),
    callStack: new CallStack(memory),
    exceptions,
    heap: new Heap(memory),
    numbers: createNumbers(cstrings),
    pointers: createPointers(),
    process: new Process(exceptions),
    stdio: new Stdio(standardStreams, streams, cstrings),
    temporaries: new Temporaries(),
    strings: createStrings(memory),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
