import type { GradientName } from '../../../src/theme/colors';
import type { Timeline } from './timeline';

/** Consecutive captions that share one drawing. On its timeline, caption `n` starts at `6 * n`. */
export type Shot = {
  captions: string[];
  /** Draws the stage, which is 1280 × 560. It must depend on time only through `timeline`. */
  draw: (timeline: Timeline) => void;
};

export type VideoScene = {
  id: string;
  title: string;
  summary: string;
  premium: boolean;
  relatedLessonId: string;
  gradient: GradientName;
  /** The frame that the poster shows. */
  poster: { shotIndex: number; timeSec: number };
  shots: Shot[];
};
