const ALIASES_BY_HEADER: Record<string, Record<string, string>> = {
  cstddef: {
    size_t: 'unsigned long',
    ptrdiff_t: 'long',
    __int128_t: '__int128',
    __uint128_t: 'unsigned __int128',
  },
  cstdint: {
    int8_t: 'signed char',
    int16_t: 'short',
    int32_t: 'int',
    int64_t: 'long',
    uint8_t: 'unsigned char',
    uint16_t: 'unsigned short',
    uint32_t: 'unsigned int',
    uint64_t: 'unsigned long',
    intmax_t: 'long',
    uintmax_t: 'unsigned long',
    int_fast32_t: 'long',
    int_fast64_t: 'long',
    uint_fast32_t: 'unsigned long',
    uint_fast64_t: 'unsigned long',
  },
  cstdlib: {
    uint: 'unsigned int',
    ulong: 'unsigned long',
    ushort: 'unsigned short',
    ssize_t: 'long',
  },
  ctime: { time_t: 'long', clock_t: 'long' },
  ios: { streamsize: 'long' },
};

export const TYPE_ALIASES: ReadonlyMap<string, { header: string; word: string }> = new Map(
  Object.entries(ALIASES_BY_HEADER).flatMap(([header, aliases]) =>
    Object.entries(aliases).map(([name, word]) => [name, { header, word }] as const)
  )
);

/** The types nested in library classes, as words of a signature. */
export const MEMBER_TYPE_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    iterator: 'iterator',
    const_iterator: 'iterator',
    reverse_iterator: 'reverse_iterator',
    const_reverse_iterator: 'reverse_iterator',
    size_type: 'size_t',
    difference_type: 'long',
    value_type: 'Element',
    key_type: 'K',
    mapped_type: 'V',
    fmtflags: 'int',
  })
);
