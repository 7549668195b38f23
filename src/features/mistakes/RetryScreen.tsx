import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getItem, getItemOwner } from '@/catalog';
import { KeyGate } from '@/components/exam/KeyGate';
import { Header, NotFoundScreen, QueryView, Screen, Text, useGoBack } from '@/components/ui';
import { useMistake } from '@/database/mistakes';

import { RetryStep } from './components/RetryStep';

/** Retries the mistakes named by `itemIds`, a comma-separated list, in order. */
export function RetryScreen() {
  const goBack = useGoBack();
  const itemIds = (useLocalSearchParams<{ itemIds?: string }>().itemIds ?? '').split(',');
  const [index, setIndex] = useState(0);
  const query = useMistake(itemIds[index]);

  // Without a mistake record the route would open any item, premium ones included.
  const item = getItem(itemIds[index]);
  if (!item || query.data === null) return <NotFoundScreen />;

  const isLast = index === itemIds.length - 1;
  return (
    <KeyGate sourceId={getItemOwner(item.id)?.id}>
      <Screen>
        <Header title={itemIds.length > 1 ? 'Review' : 'Try again'} dismissal="close">
          {itemIds.length > 1 && (
            <Text variant="caption" color="secondaryText">
              {index + 1} of {itemIds.length}
            </Text>
          )}
        </Header>
        <QueryView query={query}>
          {mistake =>
            mistake && (
              <RetryStep
                key={item.id}
                item={item}
                mistake={mistake}
                advanceLabel={isLast ? 'Done' : 'Next'}
                onAdvance={isLast ? goBack : () => setIndex(index + 1)}
              />
            )
          }
        </QueryView>
      </Screen>
    </KeyGate>
  );
}
