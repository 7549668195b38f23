export * from './geometry';
export * from './palette';
export * from './shapes';
export type { Timeline } from './timeline';
export type * from './types';
export * from './widgets';
