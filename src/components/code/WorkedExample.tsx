import type { Example } from '@/catalog/types';

import { CodeWindow } from './CodeWindow';
import { ConsoleText } from './ConsoleText';
import { ListingActions } from './ListingActions';

type Props = { id: string; title: string; example: Example };

export function WorkedExample({ id, title, example: { code, input, output } }: Props) {
  return (
    <>
      <CodeWindow code={code} />
      {input !== '' && <ConsoleText label="Input" text={input} />}
      <ConsoleText label="Output" text={output} />
      <ListingActions listing={{ key: `example:${id}`, title, code, stdin: input }} />
    </>
  );
}
