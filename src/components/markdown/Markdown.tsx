import { useMemo, useState } from 'react';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';

import type { GlossaryEntry } from '@/catalog/types';

import { OpenTermContext, TermSheet } from './KeyTerm';
import { ProseContext, rules, type ProseStyle } from './rules';

// The typographer would turn `(c)` into © and `--` into a dash.
const parser = MarkdownIt({ typographer: false });

type Props = Partial<ProseStyle> & { children: string };

/** Renders authored content. A learner's own text never goes through it. */
export function Markdown({ variant = 'reading', color = 'text', children }: Props) {
  const proseStyle = useMemo(() => ({ variant, color }), [variant, color]);
  const [openEntry, setOpenEntry] = useState<GlossaryEntry>();
  return (
    <ProseContext value={proseStyle}>
      <OpenTermContext value={setOpenEntry}>
        <MarkdownDisplay markdownit={parser} rules={rules}>
          {children}
        </MarkdownDisplay>
      </OpenTermContext>
      {openEntry && <TermSheet entry={openEntry} onDismiss={() => setOpenEntry(undefined)} />}
    </ProseContext>
  );
}
