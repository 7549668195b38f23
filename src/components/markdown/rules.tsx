import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { CodeWindow } from '@/components/code/CodeWindow';
import { ConsoleText } from '@/components/code/ConsoleText';
import { Diagram } from '@/components/images/Diagram';
import { Text } from '@/components/ui';
import { fonts, spacing, type ColorRole, type TextVariant } from '@/theme';

import { InlineCode } from './InlineCode';
import { KeyTerm } from './KeyTerm';
import { MarkdownTable } from './MarkdownTable';

export type ProseStyle = { variant: TextVariant; color: ColorRole };

export const ProseContext = createContext<ProseStyle>({ variant: 'reading', color: 'text' });

function Prose({ children }: { children: ReactNode }) {
  return <Text {...use(ProseContext)}>{children}</Text>;
}

function getTextLength(node: ASTNode): number {
  if (node.children.length === 0) return node.content.length;
  return node.children.reduce((length, child) => length + getTextLength(child), 0);
}

const renderBlocks: RenderFunction = (node, children) => (
  <View key={node.key} style={styles.blocks}>
    {children}
  </View>
);

const renderStrong: RenderFunction = (node, children) => (
  <NativeText key={node.key} style={styles.strong}>
    {children}
  </NativeText>
);

const renderFence: RenderFunction = node =>
  'sourceInfo' in node && node.sourceInfo === 'cpp' ? (
    <CodeWindow key={node.key} code={node.content} />
  ) : (
    <ConsoleText key={node.key} text={node.content} />
  );

const renderList: RenderFunction = (node, children) => (
  <View key={node.key} style={styles.list}>
    {children}
  </View>
);

const renderListItem: RenderFunction = (node, children, [list]) => (
  <View key={node.key} style={styles.listItem}>
    <Prose>
      {list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•'}
    </Prose>
    <View style={[styles.list, styles.listContent]}>{children}</View>
  </View>
);

/** Table parts pass their cells up as data, because column widths depend on every row. */
const passChildren: RenderFunction = (_, children) => children;

const renderTable: RenderFunction = (node, sections) => {
  const rowNodes = node.children.flatMap(section => section.children);
  const rowContents = sections.flat() as ReactNode[][];
  const rows = rowNodes.map((row, rowIndex) =>
    row.children.map((cell, columnIndex) => ({
      content: rowContents[rowIndex][columnIndex],
      textLength: getTextLength(cell),
    }))
  );
  return <MarkdownTable key={node.key} rows={rows} />;
};

export const rules: RenderRules = {
  body: renderBlocks,
  paragraph: renderBlocks,
  blockquote: renderBlocks,
  textgroup: (node, children) => <Prose key={node.key}>{children}</Prose>,
  text: node => node.content,
  softbreak: () => ' ',
  strong: renderStrong,
  // The bundled font has no italic face.
  em: renderStrong,
  code_inline: node => <InlineCode key={node.key} code={node.content} />,
  fence: renderFence,
  code_block: renderFence,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  table: renderTable,
  thead: passChildren,
  tbody: passChildren,
  tr: passChildren,
  th: passChildren,
  td: passChildren,
  link: (node, children) => (
    <KeyTerm key={node.key} termId={node.attributes.href.replace('term:', '')}>
      {children}
    </KeyTerm>
  ),
  image: node => (
    <Diagram key={node.key} imageId={node.attributes.src} description={node.attributes.alt} />
  ),
};

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  strong: { fontFamily: fonts.bold },
  list: { gap: 6 },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listContent: { flex: 1 },
});
