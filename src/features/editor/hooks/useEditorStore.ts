import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useShowToast } from '@/components/ui';
import { useDraftWriter } from '@/database/drafts';

import {
  createEditorStore,
  type EditorStore,
  type InitialState,
  type LengthRefusal,
} from '../editorStore';

const FIELD_NAMES = { code: 'A program', stdin: 'The input' };

function describeRefusal({ field, length, maxLength }: LengthRefusal): string {
  const formatNumber = (value: number) => value.toLocaleString('en-GB');
  return (
    `That’s too long, so nothing was added. ${FIELD_NAMES[field]} can have up to ` +
    `${formatNumber(maxLength)} characters, and this would make ${formatNumber(length)}.`
  );
}

/** An editor's state, starting from `initialState`. Every change is saved under `draftKey`. */
export function useEditorStore(draftKey: string, initialState: InitialState): EditorStore {
  const showToast = useShowToast();
  const writeDraft = useDraftWriter(draftKey);
  const [store] = useState(() =>
    createEditorStore(initialState, refusal => showToast({ message: describeRefusal(refusal) }))
  );

  useEffect(() => {
    let hasFailedWrite = false;

    async function saveDraft() {
      const { code, stdin } = store.getState();
      try {
        await writeDraft({ code, stdin });
        hasFailedWrite = false;
      } catch {
        hasFailedWrite = true;
        showToast({ message: 'Your code isn’t being saved. Check that the phone has free space.' });
      }
    }
    function retryFailedWrite() {
      if (hasFailedWrite) saveDraft();
    }

    const unsubscribe = store.subscribe((state, previous) => {
      if (state.code !== previous.code || state.stdin !== previous.stdin) saveDraft();
    });
    const appStateSubscription = AppState.addEventListener('change', retryFailedWrite);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      retryFailedWrite();
    };
  }, [store, writeDraft, showToast]);

  return store;
}
