import { getUnits } from '@/catalog';
import type { TrackId } from '@/catalog/types';
import { QueryView } from '@/components/ui';
import { useHasPremiumAccess } from '@/database/entitlement';
import { useTrackStatuses } from '@/database/lessonProgress';

import { UnitAccordion } from './UnitAccordion';

export function TrackMap({ trackId }: { trackId: TrackId }) {
  const hasPremiumAccess = useHasPremiumAccess() ?? true;
  return (
    <QueryView query={useTrackStatuses()}>
      {tracks =>
        getUnits(trackId).map(unit => (
          <UnitAccordion
            key={unit.id}
            unit={unit}
            trackStatuses={tracks[trackId]}
            hasPremiumAccess={hasPremiumAccess}
          />
        ))
      }
    </QueryView>
  );
}
