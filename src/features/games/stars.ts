import { formatCount } from '@/domain/formatting';

export const MAX_STARS = 3;
const MAX_STARS_WITH_HINT = 2;

/** Every game has one cost, such as blocks or guesses. The limits are inclusive. */
export type StarRule = {
  costName: { singular: string; plural: string };
  threeStarLimit: number;
  twoStarLimit: number;
};

export function computeStars(rule: StarRule, cost: number, isHintUsed: boolean): number {
  if (cost > rule.twoStarLimit) return 1;
  return cost > rule.threeStarLimit || isHintUsed ? MAX_STARS_WITH_HINT : MAX_STARS;
}

export function formatCost({ costName }: StarRule, cost: number): string {
  return formatCount(cost, costName.singular, costName.plural);
}

/** `No wrong taps`, `8 blocks or fewer`. */
export function formatLimit(rule: StarRule, limit: number): string {
  return limit === 0 ? `No ${rule.costName.plural}` : `${formatCost(rule, limit)} or fewer`;
}
