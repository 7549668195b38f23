import { Resvg } from '@resvg/resvg-js';

import { lightColors } from '../../../src/theme/colors';
import { getErrorMessage, type Problem } from '../problems';
import type { DiagramFile } from '../source/loadContent';
import { idSchema } from '../source/schema';
import { FONT_FAMILIES, hasGlyph } from './fonts';
import { COLOR_VARIABLE_PATTERN, COLOR_VARIABLES, resolveSvg } from './resolveSvg';

export const DIAGRAM_WIDTH = 340;
const MAX_DIAGRAM_HEIGHT = 420;
const MIN_FONT_SIZE = 12;

export function getDiagramSize(source: string): { width: number; height: number } {
  const viewBox = /<svg\b[^>]*\sviewBox=["']([^"']*)/.exec(source)?.[1] ?? '';
  const [, , width, height] = viewBox.split(/[ ,]+/).map(Number);
  return { width, height };
}

/** Returns the values of `property`, whether it is set as an attribute or in a style. */
function listPropertyValues(source: string, property: string): string[] {
  const pattern = new RegExp(`[\\s"';{]${property}(?:=["']|:\\s*)([^"';}]+)`, 'g');
  return [...source.matchAll(pattern)].map(([, value]) => value.trim());
}

function listCharacters(source: string): string[] {
  const text = source
    .replace(/<!--.*?-->|<[^>]*>/gs, '')
    .replace(/&#(x?)(\w+);/g, (_, prefix: string, digits: string) =>
      String.fromCodePoint(parseInt(digits, prefix ? 16 : 10))
    );
  return [...text.replace(/\s/g, '')];
}

function* checkSource(source: string): Generator<string> {
  const { width, height } = getDiagramSize(source);
  if (width !== DIAGRAM_WIDTH || !(height <= MAX_DIAGRAM_HEIGHT)) {
    yield `viewBox must be ${DIAGRAM_WIDTH} wide and at most ${MAX_DIAGRAM_HEIGHT} high`;
  }
  for (const [variable, name] of source.matchAll(COLOR_VARIABLE_PATTERN)) {
    if (!Object.hasOwn(COLOR_VARIABLES, name)) yield `unknown colour ${variable}`;
  }
  for (const color of listPropertyValues(source, '(?:fill|stroke)')) {
    if (color !== 'none' && !color.startsWith('var(')) yield `colour ${color} is not a variable`;
  }
  for (const family of listPropertyValues(source, 'font-family')) {
    if (!Object.hasOwn(FONT_FAMILIES, family)) yield `font-family ${family} is not sans or mono`;
  }
  for (const size of listPropertyValues(source, 'font-size')) {
    if (parseFloat(size) < MIN_FONT_SIZE) yield `font-size ${size} is below ${MIN_FONT_SIZE}`;
  }
  for (const character of listCharacters(source)) {
    if (!hasGlyph(character.codePointAt(0) ?? 0)) yield `the fonts have no glyph for ${character}`;
  }
  try {
    new Resvg(resolveSvg(source, lightColors), { font: { loadSystemFonts: false } });
  } catch (error) {
    yield getErrorMessage(error);
  }
}

export function validateDiagram({ id, file, text }: DiagramFile): Problem[] {
  const messages = new Set(checkSource(text));
  if (!idSchema.safeParse(id).success) messages.add('the file name is not a valid id');
  return [...messages].map(message => ({ file, keyPath: [], message }));
}
