import { useIsFocused, useRouter } from 'expo-router';

import { TabHeader } from '@/components/TabHeader';
import { Button, EmptyState, QueryView, Screen, ScreenTitle, ScrollBody } from '@/components/ui';
import { useMistakes } from '@/database/mistakes';

import { MistakeList } from './components/MistakeList';

function EmptyBook() {
  const router = useRouter();
  return (
    <ScrollBody>
      <ScreenTitle>Mistake Book</ScreenTitle>
      <EmptyState
        icon="check"
        gradient="green"
        title="No mistakes yet — keep practising."
        message="Questions you miss will wait here for another try."
      >
        <Button label="Go to the course" onPress={() => router.navigate('/course')} />
      </EmptyState>
    </ScrollBody>
  );
}

export function MistakeBookScreen() {
  // The tab stays mounted, and the list would otherwise be read again after every answer.
  const query = useMistakes({ enabled: useIsFocused() });
  return (
    <Screen>
      <TabHeader />
      <QueryView query={query}>
        {mistakes => (mistakes.length > 0 ? <MistakeList mistakes={mistakes} /> : <EmptyBook />)}
      </QueryView>
    </Screen>
  );
}
