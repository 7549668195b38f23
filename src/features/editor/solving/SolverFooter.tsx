import { Button, Footer, useGoBack, useSinglePress } from '@/components/ui';

import type { JudgementScope } from './useJudgement';

type Props = {
  isJudging: boolean;
  isSolved: boolean;
  onJudge: (scope: JudgementScope) => void;
  onStop: () => void;
};

export function SolverFooter({ isJudging, isSolved, onJudge, onStop }: Props) {
  const goBack = useGoBack();
  // The buttons share one double-tap guard, because each tap puts another under the finger.
  const press = useSinglePress((action: () => void) => action());

  return (
    <Footer>
      {isJudging ? (
        <Button
          label="Stop tests"
          icon="square"
          variant="bar"
          isFlexible
          onPress={() => press(onStop)}
        />
      ) : isSolved ? (
        <Button label="Done" icon="check" isFlexible onPress={() => press(goBack)} />
      ) : (
        <>
          <Button
            label="Run samples"
            variant="bar"
            isFlexible
            onPress={() => press(() => onJudge('samples'))}
          />
          <Button label="Submit" isFlexible onPress={() => press(() => onJudge('submission'))} />
        </>
      )}
    </Footer>
  );
}
