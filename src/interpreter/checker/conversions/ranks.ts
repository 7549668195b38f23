import type { Expression } from '../../typedTree/expressions';

/** Lower is better. Fractions break ties within a rank. */
export const Rank = { exact: 0, promotion: 1, standard: 2, userDefined: 3 } as const;

/** Added for binding a `const` reference. It decides only against another reference. */
export const CONST_BINDING_PENALTY = 1 / 1024;

export type Conversion = { rank: number; apply: () => Expression };
