import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  HeaderBar,
  Icon,
  IconButton,
  QueryView,
  Screen,
  Text,
  useShowToast,
} from '@/components/ui';
import { getProgramDraftKey, SCRATCH_DRAFT_KEY } from '@/database/drafts';
import { useOpenedProgram, useUpdateProgram, type SavedProgram } from '@/database/savedPrograms';
import { MAIN_TEMPLATE } from '@/domain/programs';

import { DraftLoader } from './components/DraftLoader';
import { HeaderButtons, ResetButton } from './components/HeaderButtons';
import { Workspace, WorkspaceScreen } from './components/Workspace';
import type { EditorStore } from './editorStore';
import { useProgramRun } from './hooks/useProgramRun';
import { SaveAsButton } from './programs/SaveAsButton';

const SCRATCH = { title: 'Scratchpad', code: MAIN_TEMPLATE, stdin: '' };

type Props = { store: EditorStore; program: SavedProgram | null };

function EditorHeader({ store, program }: Props) {
  const router = useRouter();
  const showToast = useShowToast();
  const { mutate: updateProgram } = useUpdateProgram();
  const original = program ?? SCRATCH;
  const isChanged = useStore(
    store,
    ({ code, stdin }) => code !== original.code || stdin !== original.stdin
  );

  function saveChanges(id: string) {
    const { code, stdin } = store.getState();
    updateProgram({ id, code, stdin }, { onSuccess: () => showToast({ message: 'Saved' }) });
  }

  function openPrograms() {
    store.setState({ isEditing: false });
    router.navigate('/programs');
  }

  return (
    <HeaderBar>
      <Icon name="code" size={22} />
      <View style={styles.title}>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {original.title}
        </Text>
        {program && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {isChanged ? 'Edited' : 'In My Programs'}
          </Text>
        )}
      </View>
      <HeaderButtons>
        <ResetButton
          store={store}
          originalCode={original.code}
          label={program ? 'Go back to the saved version' : undefined}
        />
        {program ? (
          <IconButton
            icon="save"
            label="Save changes"
            isDisabled={!isChanged}
            onPress={() => saveChanges(program.id)}
          />
        ) : (
          <SaveAsButton store={store} opensProgram />
        )}
        <IconButton icon="folder" label="My Programs" onPress={openPrograms} />
      </HeaderButtons>
    </HeaderBar>
  );
}

function Editor({ store, program }: Props) {
  const run = useProgramRun(store);
  return (
    <WorkspaceScreen>
      <EditorHeader store={store} program={program} />
      <Workspace store={store} run={run} />
    </WorkspaceScreen>
  );
}

/** The Editor tab: the open saved program, or else the scratch draft. */
export function EditorScreen() {
  const query = useOpenedProgram();
  return (
    <Screen>
      <QueryView query={query}>
        {program => (
          <DraftLoader
            draftKey={program ? getProgramDraftKey(program.id) : SCRATCH_DRAFT_KEY}
            title={(program ?? SCRATCH).title}
            original={program ?? SCRATCH}
          >
            {store => <Editor store={store} program={program} />}
          </DraftLoader>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, marginLeft: 2 } });
