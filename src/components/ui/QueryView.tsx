import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationMs, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A spinner that fades in late, so that a fast load does not flash it. */
export function LoadingState() {
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(durationMs.long)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </Animated.View>
  );
}

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({
  title = 'That didn’t load',
  message = 'Nothing is lost. Please try again.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState icon="alert-triangle" gradient="red" title={title} message={message}>
      <Button label="Retry" icon="refresh-cw" onPress={onRetry} />
    </EmptyState>
  );
}

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
