import { Button, Row } from '@/components/ui';
import type { Listing } from '@/database/drafts';

import { useOpenInEditor, useOpenStepThrough } from './useOpenCode';

export function ListingActions({ listing }: { listing: Listing }) {
  const openInEditor = useOpenInEditor();
  const openStepThrough = useOpenStepThrough();
  return (
    <Row isWrapping>
      <Button
        label="Try it"
        icon="edit-3"
        variant="secondary"
        isFlexible
        onPress={() => openInEditor(listing)}
      />
      <Button
        label="Step through"
        icon="eye"
        variant="secondary"
        isFlexible
        onPress={() => openStepThrough(listing)}
      />
    </Row>
  );
}
