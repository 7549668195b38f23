import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, NotFoundScreen, PendingScreen } from '@/components/ui';
import { useListing, type Listing } from '@/database/drafts';

import { DraftLoader } from './components/DraftLoader';
import { HeaderButtons, ResetButton } from './components/HeaderButtons';
import { Workspace, WorkspaceScreen } from './components/Workspace';
import type { EditorStore } from './editorStore';
import { useProgramRun } from './hooks/useProgramRun';
import { SaveAsButton } from './programs/SaveAsButton';

function ListingEditor({ store, listing }: { store: EditorStore; listing: Listing }) {
  const insets = useSafeAreaInsets();
  const run = useProgramRun(store);
  return (
    <WorkspaceScreen bottomInset={insets.bottom}>
      <Header title={listing.title}>
        <HeaderButtons>
          <ResetButton store={store} originalCode={listing.code} />
          <SaveAsButton store={store} initialTitle={listing.title} />
        </HeaderButtons>
      </Header>
      <Workspace store={store} run={run} />
      <View style={{ height: insets.bottom }} />
    </WorkspaceScreen>
  );
}

/** The Editor on a listing that "Try it" handed over. */
export function TryScreen() {
  const { draftKey } = useLocalSearchParams<{ draftKey: string }>();
  const query = useListing(draftKey);
  const listing = query.data;
  if (listing === undefined) return <PendingScreen title="Editor" queries={[query]} />;
  if (listing === null) return <NotFoundScreen />;
  return (
    <DraftLoader draftKey={draftKey} title={listing.title} original={listing}>
      {store => <ListingEditor store={store} listing={listing} />}
    </DraftLoader>
  );
}
