/** Every scene is laid out in these units and scaled to fit its canvas. */
export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 200;

export type Point = Readonly<{ x: number; y: number }>;
export type Rect = Point & Readonly<{ width: number; height: number }>;

/** What a shape means. The canvas chooses the colours. */
export type ShapeTone =
  | 'plain'
  | 'primary'
  /** What this step works on. */
  | 'active'
  /** What the active value comes from, or is compared with. */
  | 'source'
  /** In progress: queued, in range or partly sorted. */
  | 'pending'
  | 'visited'
  | 'done'
  | 'rejected'
  | 'muted'
  | 'empty'
  | 'wall';

/** A shape with `isMoving` glides from where the shape with the same `id` was in the last frame. */
export type BoxShape = Rect &
  Readonly<{
    kind: 'box';
    id: string;
    text: string;
    tone: ShapeTone;
    isRound?: boolean;
    isTextAbove?: boolean;
    isMoving?: boolean;
    /** Where a moving box starts when it first appears. */
    origin?: Point;
    /** How far a moving box rises on its way sideways. A negative height dips. */
    arcHeight?: number;
  }>;

type LabelShape = Point &
  Readonly<{
    kind: 'label';
    id: string;
    text: string;
    fontSize: number;
    anchor: 'start' | 'middle' | 'end';
    /** Without a tone, the label is secondary text. */
    tone?: ShapeTone;
  }>;

/** A moving glyph, with `text` at `textOffset` below its position. */
export type MarkerShape = Point &
  Readonly<{
    kind: 'marker';
    id: string;
    /** SVG path data in relative commands only. */
    path: string;
    text: string;
    textOffset: number;
    tone: ShapeTone;
  }>;

export type LineShape = Readonly<{
  kind: 'line';
  id: string;
  from: Point;
  to: Point;
  tone: ShapeTone;
  thickness: number;
  hasArrowhead?: boolean;
  /** How far the middle of the line is raised. */
  arcHeight?: number;
}>;

export type Shape = BoxShape | LabelShape | MarkerShape | LineShape;

type BoxOptions = Pick<BoxShape, 'isRound' | 'isTextAbove' | 'isMoving' | 'origin' | 'arcHeight'>;

export function drawBox(
  id: string,
  rect: Rect,
  text: string | number,
  tone: ShapeTone,
  options?: BoxOptions
): BoxShape {
  return { kind: 'box', id, ...rect, text: String(text), tone, ...options };
}

export function drawMovingBox(...[id, rect, text, tone, options]: Parameters<typeof drawBox>) {
  return drawBox(id, rect, text, tone, { ...options, isMoving: true });
}

/** `point` is on the label's vertical centre. */
export function drawLabel(
  id: string,
  { x, y }: Point,
  text: string | number,
  options?: Partial<Pick<LabelShape, 'fontSize' | 'anchor' | 'tone'>>
): LabelShape {
  return {
    kind: 'label',
    id,
    x,
    y,
    text: String(text),
    fontSize: 11,
    anchor: 'middle',
    ...options,
  };
}

/** A formula in large type, centred at height `y`. */
export function drawFormula(y: number, text: string, tone: ShapeTone = 'plain'): LabelShape {
  const fontSize = Math.min(16, getFittingFontSize(text, SCENE_WIDTH));
  return drawLabel('formula', { x: SCENE_WIDTH / 2, y }, text, { fontSize, tone });
}

export function drawLine(
  id: string,
  from: Point,
  to: Point,
  tone: ShapeTone,
  options?: Partial<Pick<LineShape, 'thickness' | 'hasArrowhead' | 'arcHeight'>>
): LineShape {
  return { kind: 'line', id, from, to, tone, thickness: 2, ...options };
}

export function drawArrow(id: string, from: Point, to: Point, tone: ShapeTone, arcHeight = 0) {
  return drawLine(id, from, to, tone, { hasArrowhead: true, arcHeight });
}

/** The advance width of the code font, relative to its size. */
const CHARACTER_WIDTH_RATIO = 0.6;

export function getFittingFontSize(text: string, width: number): number {
  return (width - 3) / (CHARACTER_WIDTH_RATIO * text.length);
}

/** The values in a scene, in drawing order, for screen readers. */
export function describeScene(shapes: readonly Shape[]): string {
  return shapes.flatMap(shape => (shape.kind === 'box' && shape.text) || []).join(', ');
}
