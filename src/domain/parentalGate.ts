import { pickInteger, type Random } from './random';

export type GateChallenge = { factors: [number, number] };

/** A multiplication beyond the times tables that young children know by heart. */
export function createGateChallenge(random: Random): GateChallenge {
  const twoDigitFactor = 10 * pickInteger(random, 1, 3) + pickInteger(random, 3, 9);
  return { factors: [twoDigitFactor, pickInteger(random, 6, 9)] };
}

/** Accepts the full-width digits of a Chinese keyboard. */
export function isGateAnswerCorrect({ factors }: GateChallenge, answer: string): boolean {
  return answer.normalize('NFKC').trim() === String(factors[0] * factors[1]);
}
