import { Fragment } from 'react';

import type { ProgramItem } from '@/catalog/types';
import { ConsoleText } from '@/components/code/ConsoleText';
import { Markdown } from '@/components/markdown/Markdown';
import { SectionTitle, Text } from '@/components/ui';

import { ItemPrompt } from './ItemPrompt';

export function ProgramStatement({ item }: { item: ProgramItem }) {
  const sections = [
    { title: 'Input', body: item.inputFormat },
    { title: 'Output', body: item.outputFormat },
    { title: 'Limits', body: item.constraints },
  ];
  return (
    <>
      <Text role="heading" variant="heading">
        {item.title}
      </Text>
      <ItemPrompt item={item} />
      {sections.map(({ title, body }) => (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <Markdown>{body}</Markdown>
        </Fragment>
      ))}
      {item.tests.slice(0, item.sampleCount).map((sample, index) => (
        <Fragment key={index}>
          <SectionTitle>{`Sample ${index + 1}`}</SectionTitle>
          <ConsoleText label="Input" text={sample.input} />
          <ConsoleText label="Output" text={sample.expected} />
        </Fragment>
      ))}
    </>
  );
}
