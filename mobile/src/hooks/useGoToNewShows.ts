import type { FeedFilters } from '@contract/feed';
import { matchesFeed } from '@contract/feedRules';
import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import { MINUTE_MS } from '@contract/time';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { changeListing, loadPagesUpTo } from '@/api/feedCache';
import { showFailure } from '@/design-system';
import { type Listing, withWaitingMerged } from '@/feed/listing';
import { useLiveEvents } from '@/live';
import { openShow } from '@/utils/openShow';
import { CAN_GLIDE, type FeedListHandle } from './useFeedRows';

// After its rows change, the list corrects its own offset and ignores scrolling for 100 ms.
const LIST_SETTLES_MS = 150;

const isJustPosted = (show: Show) => Date.now() - Date.parse(show.createdAt) < 5 * MINUTE_MS;

interface Surroundings {
  filters: FeedFilters;
  listing: Listing | undefined;
  list: FeedListHandle | null;
  unfold: () => void;
}

/** Takes the reader to a show they have just posted. The mutation that it returns does the same for the banner. */
export function useGoToNewShows({ filters, listing, list, unfold }: Surroundings) {
  async function scrollTo(show: Show, mark: (loaded: Listing) => Listing): Promise<boolean> {
    await loadPagesUpTo(filters, show);
    changeListing(filters, mark);
    if (phaseOf(show, Date.now()) === 'onNow') unfold();
    await new Promise((resolve) => setTimeout(resolve, LIST_SETTLES_MS));
    const index = list?.props.data?.findIndex((row) => row.kind === 'show' && row.show.id === show.id) ?? -1;
    if (index >= 0) void list?.scrollToIndex({ index, viewPosition: 0.25, animated: CAN_GLIDE });
    return index >= 0;
  }

  const { mutate: goToOwnPost } = useMutation({
    mutationFn: (show: Show) =>
      scrollTo(show, (loaded) => ({ ...loaded, markedIds: [...loaded.markedIds, show.id] })),
  });
  const ownPost = useRef<Show>(null);
  useLiveEvents({
    onShows(changes) {
      ownPost.current =
        changes.find(({ isNew, eventId }) => isNew && eventId === undefined)?.show ?? ownPost.current;
    },
  });
  const onReturn = useEffectEvent(() => {
    const show = ownPost.current;
    ownPost.current = null;
    if (show && listing && isJustPosted(show) && matchesFeed(show, { ...listing, now: Date.now() }))
      goToOwnPost(show);
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) onReturn();
  }, [isFocused]);

  return useMutation({
    mutationFn: async (first: Show) => {
      // In a very busy feed it may lie thousands of shows further down.
      if (!(await scrollTo(first, withWaitingMerged))) openShow(first.id);
    },
    onError: (error) => showFailure(error),
  });
}
