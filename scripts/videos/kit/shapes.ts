import { translatePoint, truncatePath, type Point } from './geometry';
import { palette } from './palette';

export const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
export const context = canvas.getContext('2d', {
  alpha: false,
  willReadFrequently: true,
}) as CanvasRenderingContext2D;

/** `reveal` fades and scales a shape in: 0 is hidden and 1, the default, is fully shown. */
export type RevealStyle = { reveal?: number };
export type TextStyle = RevealStyle & {
  size?: number;
  color?: string;
  mono?: boolean;
  align?: CanvasTextAlign;
};
type FillStyle = RevealStyle & { fill?: string; stroke?: string };
type PathStyle = RevealStyle & {
  color?: string;
  width?: number;
  progress?: number;
  arrow?: boolean;
  dashed?: boolean;
};

export function drawWithOpacity(opacity: number, draw: () => void) {
  context.save();
  context.globalAlpha *= opacity;
  draw();
  context.restore();
}

/** Runs `draw` with the origin at `center`. */
export function drawAt(center: Point, reveal: number, draw: () => void) {
  drawWithOpacity(reveal, () => {
    const scale = 0.8 + 0.2 * reveal;
    context.translate(...center);
    context.scale(scale, scale);
    draw();
  });
}

export function setFont(size: number, mono = false) {
  context.font = `${size}px ${mono ? 'Code' : 'Body'}, sans-serif`;
}

export function drawText(text: string | number, position: Point, style: TextStyle = {}) {
  const { size = 38, color = palette.text, mono, align = 'center', reveal = 1 } = style;
  drawAt(position, reveal, () => {
    setFont(size, mono);
    context.fillStyle = color;
    context.textAlign = align;
    context.fillText(String(text), 0, size * 0.36);
  });
}

export function drawBox(
  center: Point,
  width: number,
  height: number,
  { fill = palette.tile, stroke, reveal = 1, radius = 18 }: FillStyle & { radius?: number } = {}
) {
  drawAt(center, reveal, () => {
    context.beginPath();
    context.roundRect(-width / 2, -height / 2, width, height, radius);
    context.fillStyle = fill;
    context.fill();
    if (stroke) {
      context.strokeStyle = stroke;
      context.lineWidth = 5;
      context.stroke();
    }
  });
}

export function drawCircle(center: Point, radius: number, style: FillStyle = {}) {
  drawBox(center, radius * 2, radius * 2, { ...style, radius });
}

/** A horizontal bar that extends to the right of `start`. */
export function drawBar(start: Point, width: number, height: number, fill: string) {
  drawBox(translatePoint(start, width / 2, 0), width, height, { fill, radius: 10 });
}

export function drawPath(points: Point[], style: PathStyle = {}) {
  const { color = palette.line, width = 6, progress = 1, reveal = 1, arrow, dashed } = style;
  if (progress === 0) return;
  const path = truncatePath(points, progress);
  drawWithOpacity(reveal, () => {
    Object.assign(context, { strokeStyle: color, lineWidth: width });
    Object.assign(context, { lineCap: 'round', lineJoin: 'round' });
    context.setLineDash(dashed ? [2, width * 2.5] : []);
    context.beginPath();
    path.forEach(point => context.lineTo(...point));
    if (arrow) {
      const [[fromX, fromY], [toX, toY]] = path.slice(-2);
      context.translate(toX, toY);
      context.rotate(Math.atan2(toY - fromY, toX - fromX));
      context.moveTo(-16, -14);
      context.lineTo(0, 0);
      context.lineTo(-16, 14);
    }
    context.stroke();
  });
}
