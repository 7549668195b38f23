/** The run time that the product promises. */
export const DEFAULT_TIMEOUT_MS = 2000;

/** Counted in C++ sizes, the call stack included. */
export const MEMORY_LIMIT_BYTES = 64 * 1024 * 1024;

/** The estimated JavaScript heap. It leaves room for garbage under a real ceiling of 256 MB. */
export const HOST_MEMORY_LIMIT_BYTES = 170 * 1024 * 1024;

/** Five times the editor's limit, so that it binds only for other callers. */
export const MAX_SOURCE_LENGTH = 100_000;

/** Enough for a million numbers. */
export const MAX_INPUT_LENGTH = 16_000_000;

/** Each level costs the compiler up to 12 host frames, and a phone's stack holds about 5,000. */
export const MAX_NESTING_DEPTH = 256;

/** Macros can double their output at each level; no real program comes near this count. */
export const MAX_EXPANDED_TOKEN_COUNT = 300_000;

/** Stops a function template that instantiates itself with ever new types. */
export const MAX_INSTANTIATION_DEPTH = 24;

export const MAX_WARNING_COUNT = 10;

export const MAX_TRACE_STEP_COUNT = 5000;
