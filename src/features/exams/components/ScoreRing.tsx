import { ProgressRing } from '@/components/ui';
import { PASS_SCORE } from '@/domain/grading';

export function ScoreRing({ score, label }: { score: number; label: string }) {
  return (
    <ProgressRing
      size={44}
      fraction={score / 100}
      text={String(score)}
      label={`${label} ${score}`}
      color={score >= PASS_SCORE ? 'progress' : 'incorrect'}
    />
  );
}
