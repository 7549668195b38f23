import type { Unit } from '@/catalog/types';
import type { GradientName } from '@/theme';

import { GradientIcon, type IconName } from './ui';

export function UnitIcon({ unit, size }: { unit: Unit; size?: number }) {
  // The content build validates both names.
  return (
    <GradientIcon
      icon={unit.icon as IconName}
      gradient={unit.gradient as GradientName}
      size={size}
    />
  );
}

/** `Unit 6` in the course, `Topic 6` on the algorithm path. */
export function getUnitLabel(unit: Unit): string {
  return `${unit.trackId === 'basics' ? 'Unit' : 'Topic'} ${unit.order}`;
}
