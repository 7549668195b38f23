import type { ComponentProps } from 'react';

import { Button, Footer, IconButton, useIsNarrow } from '@/components/ui';

export type PagerAction = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'trailingIcon'>;

type Props = { onPrevious?: () => void; onOpenSheet: () => void; mainAction: PagerAction };

export function PagerFooter({ onPrevious, onOpenSheet, mainAction }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Footer>
      <IconButton
        icon="arrow-left"
        label="Previous question"
        fill="barControl"
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {isNarrow ? (
        <IconButton icon="grid" label="Answer sheet" fill="barControl" onPress={onOpenSheet} />
      ) : (
        <Button label="Answer sheet" icon="grid" variant="bar" onPress={onOpenSheet} />
      )}
      <Button {...mainAction} isFlexible />
    </Footer>
  );
}
