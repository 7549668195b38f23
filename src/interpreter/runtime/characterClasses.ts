/** `isalpha` and its kin in the C locale. Like glibc's, each returns its bit of a table entry. */
export const CHARACTER_CLASSES = {
  isblank: { mask: 0x1, pattern: /[ \t]/ },
  iscntrl: { mask: 0x2, pattern: /[^ -~]/ },
  ispunct: { mask: 0x4, pattern: /[!-/:-@[-`{-~]/ },
  isalnum: { mask: 0x8, pattern: /[a-z\d]/i },
  isupper: { mask: 0x100, pattern: /[A-Z]/ },
  islower: { mask: 0x200, pattern: /[a-z]/ },
  isalpha: { mask: 0x400, pattern: /[a-z]/i },
  isxdigit: { mask: 0x1000, pattern: /[\da-f]/i },
  isspace: { mask: 0x2000, pattern: /[ \t-\r]/ },
  isprint: { mask: 0x4000, pattern: /[ -~]/ },
  isgraph: { mask: 0x8000, pattern: /[!-~]/ },
};

export const CHARACTER_CLASS_TABLE: readonly number[] = Array.from({ length: 128 }, (_, code) =>
  Object.values(CHARACTER_CLASSES).reduce(
    (entry, { mask, pattern }) => (pattern.test(String.fromCharCode(code)) ? entry | mask : entry),
    0
  )
);
