import type { Expression } from '../../typedTree/expressions';

/** Lower is better. Fractions break ties within a rank. */
export const Rank = { exact: 0, promotion: 1, standard: 2, userDefined: 3 } as const;

export type Conversion = { rank: number; apply: () => Expression };
