import { useRouter } from 'expo-router';

import {
  STEP_THROUGH_DRAFT_KEY,
  usePrepareListingDraft,
  useSaveDraft,
  type Listing,
  type Program,
} from '@/database/drafts';

/** Opens a listing in the Editor, in the draft named by `listing.key`. */
export function useOpenInEditor(): (listing: Listing) => void {
  const router = useRouter();
  const { mutate: prepareDraft } = usePrepareListingDraft();
  return listing =>
    prepareDraft(listing, {
      onSuccess: () =>
        router.navigate({ pathname: '/try/[draftKey]', params: { draftKey: listing.key } }),
    });
}

export function useOpenStepThrough(): (program: Program) => void {
  const router = useRouter();
  const { mutate: saveDraft } = useSaveDraft();
  return ({ code, stdin }) =>
    saveDraft(
      { key: STEP_THROUGH_DRAFT_KEY, code, stdin },
      { onSuccess: () => router.navigate('/step-through') }
    );
}
