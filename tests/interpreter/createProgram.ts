/** Returns a program with `declarations` on line 3 and the body of main on line 5. */
export function createProgram(body, declarations = '') {
  return `#include <bits/stdc++.h>\nusing namespace std;\n${declarations}\nint main() {\n${body}\n}\n`;
}

export const DECLARATION_LINE = 3;
export const BODY_LINE = 5;
