import type { ReactNode } from 'react';

import { PendingScreen } from '@/components/ui';
import { useInitialDraft, type Program } from '@/database/drafts';

import type { ConsoleTab, EditorStore } from '../editorStore';
import { useEditorStore } from '../hooks/useEditorStore';

type Props = {
  draftKey: string;
  title: string;
  /** The program to start from when there is no draft yet. */
  original: Program;
  consoleTab?: ConsoleTab;
  children: (store: EditorStore) => ReactNode;
};

function LoadedDraft({ draftKey, draft, consoleTab, children }: Props & { draft: Program }) {
  return children(useEditorStore(draftKey, { ...draft, consoleTab }));
}

/** Creates the editor only once its draft has loaded, so that nothing can overwrite the draft. */
export function DraftLoader(props: Props) {
  const query = useInitialDraft(props.draftKey);
  if (query.data === undefined) return <PendingScreen title={props.title} queries={[query]} />;
  return <LoadedDraft key={props.draftKey} {...props} draft={query.data ?? props.original} />;
}
