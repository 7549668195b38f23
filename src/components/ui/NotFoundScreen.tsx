import { useRouter } from 'expo-router';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen, ScrollBody } from './Screen';

/** For an unknown route, and for a route whose id matches nothing. */
export function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen>
      <Header title="Not found" />
      <ScrollBody>
        <EmptyState
          icon="compass"
          gradient="blue"
          title="We couldn’t find that page"
          message="The link may be old or mistyped."
        >
          <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
