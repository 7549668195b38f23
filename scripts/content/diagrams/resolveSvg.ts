/** Converts a diagram's source into standalone SVG for one colour scheme. */
import type { ColorRole, Colors } from '../../../src/theme/colors';
import { FONT_FAMILIES } from './fonts';

export const COLOR_VARIABLES: Record<string, ColorRole> = {
  text: 'text',
  muted: 'secondaryText',
  surface: 'control',
  border: 'border',
  blue: 'link',
  green: 'correctText',
  amber: 'warningText',
  red: 'errorText',
  purple: 'purpleText',
  'blue-tint': 'accentTint',
  'green-tint': 'correctTint',
  'amber-tint': 'warningTint',
  'red-tint': 'errorTint',
  'purple-tint': 'purpleTint',
};

export const COLOR_VARIABLE_PATTERN = /var\(--([\w-]+)\)/g;

const ARROW_PATHS = { end: 'M0 0L10 5L0 10z', start: 'M10 0L0 5L10 10z' };

/** The renderer lacks `context-stroke`, so there is one marker per end and colour. */
function createArrowMarkers(): string {
  return Object.entries(ARROW_PATHS)
    .flatMap(([end, pathData]) =>
      Object.keys(COLOR_VARIABLES).map(
        name =>
          `<marker id="arrow-${end}-${name}" viewBox="0 0 10 10" refX="${end === 'end' ? 8 : 2}" ` +
          `refY="5" markerWidth="8" markerHeight="8" markerUnits="userSpaceOnUse" orient="auto">` +
          `<path d="${pathData}" fill="var(--${name})" stroke="none"/></marker>`
      )
    )
    .join('');
}

/** Points each `url(#arrow)` at the marker in the stroke colour of its element or group. */
function assignArrowMarkers(svg: string): string {
  const groupStrokes = ['muted'];
  return svg.replace(/<[^>]+>/g, tag => {
    if (tag === '</g>') groupStrokes.pop();
    const stroke =
      /\sstroke=["']var\(--([\w-]+)\)/.exec(tag)?.[1] ?? groupStrokes.at(-1) ?? 'muted';
    if (/^<g\b.*[^/]>$|^<g>$/s.test(tag)) groupStrokes.push(stroke);
    return tag.replace(
      /marker-(start|end)=["']url\(#arrow\)["']/g,
      `marker-$1="url(#arrow-$1-${stroke})"`
    );
  });
}

export function resolveSvg(source: string, colors: Colors): string {
  return assignArrowMarkers(source)
    .replace(/<svg\b([^>]*)>/, (_, attributes: string) => {
      const defaults = Object.entries({
        xmlns: 'http://www.w3.org/2000/svg',
        fill: 'var(--text)',
        'font-family': 'sans',
      })
        .filter(([name]) => !attributes.includes(`${name}=`))
        .map(([name, value]) => ` ${name}="${value}"`);
      return `<svg${attributes}${defaults.join('')}><defs>${createArrowMarkers()}</defs>`;
    })
    .replace(
      /(font-family(?:=["']|:\s*))(sans|mono)(?![\w-])/g,
      (_, prefix: string, family: 'sans' | 'mono') => prefix + FONT_FAMILIES[family]
    )
    .replace(COLOR_VARIABLE_PATTERN, (_, name: string) => colors[COLOR_VARIABLES[name]]);
}
