import { darkColors } from '@/theme';

/** A browser draws the caret in the text's colour, which in the code input is transparent. */
export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    textarea[aria-label='Code'] { caret-color: ${darkColors.accent}; outline: none; overflow: hidden }`;
  document.head.append(style);
}
