const FENCED_BLOCK_PATTERN = /^( *)```(\w*)\n([\s\S]*?)^ *```/gm;
const INLINE_CODE_PATTERN = /(`+)[\s\S]+?\1/g;
const LINK_PATTERN = /(!?)\[((?:[^[\]]|\[[^[\]]*\])*)\]\(([^)\s]*)\)/g;

export type MarkdownLink = { isImage: boolean; label: string; target: string };

/** Returns `markdown` with a placeholder for each fenced block and inline code span. */
export function removeCode(markdown: string): string {
  return markdown.replace(FENCED_BLOCK_PATTERN, '…').replace(INLINE_CODE_PATTERN, '…');
}

export function listLinks(markdown: string): MarkdownLink[] {
  return [...removeCode(markdown).matchAll(LINK_PATTERN)].map(([, prefix, label, target]) => ({
    isImage: prefix === '!',
    label,
    target,
  }));
}

export function listFencedListings(markdown: string): string[] {
  return [...markdown.matchAll(FENCED_BLOCK_PATTERN)]
    .filter(([, , language]) => language === 'cpp')
    .map(([, indent, , code]) => code.replace(new RegExp(`^${indent}`, 'gm'), ''));
}

/** Returns the contents of `markdown` if it is one code span or fenced block, otherwise itself. */
export function unwrapCode(markdown: string): string {
  const match = /^```\w*\n([\s\S]*)\n```$/.exec(markdown) ?? /^`([^`]*)`$/.exec(markdown);
  return match ? match[1] : markdown;
}
