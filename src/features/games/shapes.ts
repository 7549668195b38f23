export const SHAPES = ['circle', 'triangle', 'square', 'star', 'heart', 'diamond'] as const;

export type Shape = (typeof SHAPES)[number];
