import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { GradientName } from '@/theme';

import type { StarRule } from './stars';

export const CATEGORIES = ['Logic', 'Observation', 'Memory', 'Reasoning'] as const;

export type BoardProps = {
  /** 1-based. */
  levelNumber: number;
  /** Seeds whatever a game shuffles or draws for this attempt. */
  seed: string;
  /** True while the app is in the background or a dialog covers the board. */
  isPaused: boolean;
};

export type GameDefinition = {
  /** Stored with progress, so it never changes. */
  id: string;
  title: string;
  category: (typeof CATEGORIES)[number];
  tagline: string;
  gradient: GradientName;
  howToSteps: { icon: IconName; text: string }[];
  getGoal(levelNumber: number): string;
  getStarRule(levelNumber: number): StarRule;
  /** SVG elements for a 160 × 100 view box, drawn on `gradient`. */
  Artwork: ComponentType;
  /** Holds the state of one attempt and renders it inside a `BoardLayout`. */
  Board: ComponentType<BoardProps>;
};
