import { useRouter } from 'expo-router';

import { getAnimationTitle } from '@/catalog/animationTitles';
import { GradientIcon, ListRow } from '@/components/ui';

export function AnimationLinks({ animationIds }: { animationIds: string[] }) {
  const router = useRouter();
  return animationIds.map(animationId => (
    <ListRow
      key={animationId}
      variant="filled"
      leading={<GradientIcon icon="bar-chart-2" gradient="teal" size={36} />}
      title={getAnimationTitle(animationId) ?? animationId}
      subtitle="Watch it in the Animation Room"
      onPress={() => router.navigate(`/animations/${animationId}`)}
    />
  ));
}
