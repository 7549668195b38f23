import { icons, type FeatherIconNames } from 'feather-icons';
import { darkColors, windowDotColors } from '../../../src/theme/colors';
import { getPointOnPath, translatePoint, type Point } from './geometry';
import { palette } from './palette';
import {
  context,
  drawAt,
  drawBox,
  drawCircle,
  drawText,
  setFont,
  type RevealStyle,
  type TextStyle,
} from './shapes';

const iconImages: Record<string, HTMLImageElement> = {};

export async function loadIcons() {
  await Promise.all(
    Object.entries(icons).map(([name, icon]) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(icon.toSvg({ stroke: palette.text }))}`;
      iconImages[name] = image;
      return image.decode();
    })
  );
}

export function drawIcon(name: FeatherIconNames, center: Point, size: number, reveal = 1) {
  drawAt(center, reveal, () =>
    context.drawImage(iconImages[name], -size / 2, -size / 2, size, size)
  );
}

/** An icon on a coloured square, with an optional label below it. */
export function drawIconTile(
  name: FeatherIconNames,
  center: Point,
  style: RevealStyle & { size?: number; fill?: string; label?: string } = {}
) {
  const { size = 130, fill = palette.blue, label = '', reveal = 1 } = style;
  drawAt(center, reveal, () => {
    drawBox([0, 0], size, size, { fill, radius: size / 4 });
    drawIcon(name, [0, 0], size * 0.56);
    drawText(label, [0, size / 2 + 34], { size: 34 });
  });
}

type TileStyle = TextStyle & { fill?: string; stroke?: string; width?: number; height?: number };

/** Text in a rounded box, which fits the text unless `width` is given. */
export function drawTile(text: string | number, center: Point, style: TileStyle = {}) {
  const { size = 40, mono = true, fill, stroke, height = size * 1.8, reveal = 1 } = style;
  const color = style.color ?? (fill === palette.amber ? palette.dark : palette.text);
  setFont(size, mono);
  const width = style.width ?? Math.max(height, context.measureText(String(text)).width + size);
  drawAt(center, reveal, () => {
    drawBox([0, 0], width, height, { fill, stroke });
    drawText(text, [0, 0], { size, mono, color });
  });
}

/** A tile that is visible only while it moves along `path`. */
export function drawMovingTile(text: string, path: Point[], progress: number, style: TileStyle) {
  const reveal = Math.min(1, 10 * progress, 10 * (1 - progress));
  drawTile(text, getPointOnPath(path, progress), { ...style, reveal });
}

function getTokenColor(token: string) {
  if (/^(int|void|double|long|char|if|return)$/.test(token)) return darkColors.codeKeyword;
  if (/^\d/.test(token)) return darkColors.codeNumber;
  return token.startsWith('"') ? darkColors.codeString : palette.text;
}

/** The app's code window. `activeLineIndex` may be fractional while the highlight moves. */
export function drawCodeWindow(
  lines: string[],
  center: Point,
  style: RevealStyle & { width: number; size?: number; activeLineIndex?: number }
) {
  const { width, size = 36, activeLineIndex, reveal = 1 } = style;
  const lineHeight = size * 1.45;
  const height = 76 + lines.length * lineHeight;
  const getLineY = (lineIndex: number) => -height / 2 + 56 + (lineIndex + 0.5) * lineHeight;
  drawAt(center, reveal, () => {
    drawBox([0, 0], width, height, { fill: palette.panel, stroke: palette.tile });
    windowDotColors.forEach((fill, index) =>
      drawCircle(translatePoint([-width / 2, -height / 2], 32 + index * 30, 30), 9, { fill })
    );
    if (activeLineIndex !== undefined) {
      const fill = darkColors.warningTint;
      drawBox([0, getLineY(activeLineIndex)], width - 20, lineHeight, { fill, radius: 8 });
    }
    setFont(size, true);
    lines.forEach((line, lineIndex) => {
      for (const match of line.matchAll(/"[^"]*"|[\w.]+|\S/g)) {
        const offsetX = context.measureText(line.slice(0, match.index)).width;
        const position: Point = [-width / 2 + 28 + offsetX, getLineY(lineIndex)];
        const color = getTokenColor(match[0]);
        drawText(match[0], position, { size, mono: true, align: 'left', color });
      }
    });
  });
}
