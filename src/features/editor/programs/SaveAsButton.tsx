import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { IconButton, useShowToast } from '@/components/ui';
import { useCreateProgram } from '@/database/savedPrograms';

import type { EditorStore } from '../editorStore';
import { TitleDialog } from './TitleDialog';

type Props = {
  store: EditorStore;
  initialTitle?: string;
  /** Whether the Editor tab switches to the new program. */
  opensProgram?: boolean;
};

/** Saves the editor's code and input as a new program, under a title that it asks for. */
export function SaveAsButton({ store, initialTitle, opensProgram = false }: Props) {
  const showToast = useShowToast();
  const createProgram = useCreateProgram();
  const [isAsking, setIsAsking] = useState(false);

  function askForTitle() {
    store.setState({ isEditing: false });
    setIsAsking(true);
  }

  function saveProgram(title: string) {
    const { code, stdin } = store.getState();
    // The promise, unlike mutate's callbacks, still settles when opening the program unmounts this.
    createProgram.mutateAsync({ id: randomUUID(), title, code, stdin, isOpen: opensProgram }).then(
      () => {
        setIsAsking(false);
        showToast({ message: 'Saved to My Programs' });
      },
      () => setIsAsking(false)
    );
  }

  return (
    <>
      <IconButton icon="save" label="Save to My Programs" onPress={askForTitle} />
      {isAsking && (
        <TitleDialog
          heading="Save to My Programs"
          actionLabel="Save"
          initialTitle={initialTitle}
          isBusy={createProgram.isPending}
          onSubmit={saveProgram}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
