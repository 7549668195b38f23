import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/ui';

import { AnimationPlayer } from './components/AnimationPlayer';
import { ANIMATIONS } from './groups';

export function AnimationScreen() {
  const { animationId } = useLocalSearchParams<{ animationId: string }>();
  const animation = ANIMATIONS.find(({ id }) => id === animationId);
  if (!animation) return <NotFoundScreen />;
  return <AnimationPlayer key={animation.id} animation={animation} />;
}
