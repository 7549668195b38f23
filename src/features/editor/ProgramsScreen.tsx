import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  GradientIcon,
  Header,
  ListRow,
  QueryView,
  Screen,
  screenStyles,
  ScrollBody,
  useSinglePress,
} from '@/components/ui';
import { useOpenProgram, usePrograms, type SavedProgram } from '@/database/savedPrograms';
import { spacing } from '@/theme';

import { ProgramCard } from './programs/ProgramCard';
import { DeleteDialog, RenameDialog, StarterSheet } from './programs/ProgramDialogs';

type Prompt = { kind: 'new' } | { kind: 'rename' | 'delete'; program: SavedProgram };

export function ProgramsScreen() {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const query = usePrograms();
  const { mutate: openProgram } = useOpenProgram();
  const [prompt, setPrompt] = useState<Prompt>();

  const closePrompt = () => setPrompt(undefined);
  const offerStarters = () => setPrompt({ kind: 'new' });
  const showEditor = () => router.dismissTo('/editor');
  const openInEditor = useSinglePress((programId: string | null) =>
    openProgram(programId, { onSuccess: showEditor })
  );

  return (
    <Screen>
      <Header title="My Programs">
        <Button label="New" icon="plus" isCompact onPress={offerStarters} />
      </Header>
      <QueryView query={query}>
        {programs =>
          programs.length === 0 ? (
            <ScrollBody>
              <EmptyState
                icon="folder"
                gradient="teal"
                title="Saved programs appear here."
                message="Save one from the Editor, or begin with a starter."
              >
                <Button label="Choose a starter" variant="secondary" onPress={offerStarters} />
              </EmptyState>
            </ScrollBody>
          ) : (
            <FlashList
              data={programs}
              keyExtractor={program => program.id}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ paddingBottom: insets.bottom }}
              ListHeaderComponent={
                <View style={[screenStyles.content, styles.header]}>
                  <ListRow
                    variant="filled"
                    title="Scratchpad"
                    subtitle="For trying things out"
                    leading={<GradientIcon icon="edit-3" gradient="slate" />}
                    onPress={() => openInEditor(null)}
                  />
                </View>
              }
              renderItem={({ item: program }) => (
                <View style={[screenStyles.content, styles.row]}>
                  <ProgramCard
                    program={program}
                    onOpen={() => openInEditor(program.id)}
                    onRename={() => setPrompt({ kind: 'rename', program })}
                    onDelete={() => setPrompt({ kind: 'delete', program })}
                  />
                </View>
              )}
            />
          )
        }
      </QueryView>
      {prompt?.kind === 'new' && <StarterSheet onCreated={showEditor} onDismiss={closePrompt} />}
      {prompt?.kind === 'rename' && (
        <RenameDialog program={prompt.program} onDismiss={closePrompt} />
      )}
      {prompt?.kind === 'delete' && (
        <DeleteDialog program={prompt.program} onDismiss={closePrompt} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: { paddingTop: 0, paddingBottom: spacing.md },
});
