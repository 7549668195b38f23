import type { Item } from '@/catalog/types';
import { CodeWindow } from '@/components/code/CodeWindow';
import { ConsoleText } from '@/components/code/ConsoleText';
import { Markdown } from '@/components/markdown/Markdown';

import { ItemImages } from './ItemImages';

type Props = { item: Item; isCopyHidden?: boolean };

/** The layers above the answer controls: stem, code, the code's input, images. */
export function ItemPrompt({ item, isCopyHidden }: Props) {
  return (
    <>
      <Markdown variant={item.type === 'program' ? 'reading' : 'readingStrong'}>
        {item.stem}
      </Markdown>
      {item.code !== undefined && (
        <CodeWindow code={item.code} action={isCopyHidden ? false : undefined} />
      )}
      {item.input ? <ConsoleText label="Input" text={item.input} /> : null}
      <ItemImages item={item} />
    </>
  );
}
