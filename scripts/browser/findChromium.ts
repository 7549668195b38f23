import { sync as findExecutable } from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  for (const name of EXECUTABLE_NAMES) {
    const executablePath = findExecutable(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH`);
}
