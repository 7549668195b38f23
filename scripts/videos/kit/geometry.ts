export type Point = readonly [x: number, y: number];

export { createRange } from '../../../src/domain/range';

export const interpolate = (from: number, to: number, progress: number) =>
  from + (to - from) * progress;

export const interpolatePoint = (from: Point, to: Point, progress: number): Point => [
  interpolate(from[0], to[0], progress),
  interpolate(from[1], to[1], progress),
];

export const translatePoint = ([x, y]: Point, offsetX: number, offsetY: number): Point => [
  x + offsetX,
  y + offsetY,
];

/** `turns` is measured clockwise from the top of the circle; 1 is a full turn. */
export const getPointOnCircle = (center: Point, radius: number, turns: number): Point =>
  translatePoint(
    center,
    radius * Math.sin(turns * 2 * Math.PI),
    -radius * Math.cos(turns * 2 * Math.PI)
  );

/** The first `progress` of a polyline, with equal time for each segment. */
export function truncatePath(points: Point[], progress: number): Point[] {
  const position = progress * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  const end = interpolatePoint(points[index], points[index + 1], position - index);
  return [...points.slice(0, index + 1), end];
}

export function getPointOnPath(points: Point[], progress: number): Point {
  const path = truncatePath(points, progress);
  return path[path.length - 1];
}

/** The x coordinate of column `index` of `count` columns that are centred on the stage. */
export const getColumnX = (index: number, count: number, pitch: number) =>
  640 + (index - (count - 1) / 2) * pitch;
