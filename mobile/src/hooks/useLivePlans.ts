import type { Notice } from '@contract/notices';
import { PAGE_SIZE } from '@contract/paging';
import { type Show, type ShowDetail, type ShowPage, taggedBandIds } from '@contract/shows';
import { type ReminderList, SHOW_TABS, type ShowTab } from '@contract/social';
import type { InfiniteData } from '@tanstack/react-query';
import { attendeesKey, detailKey } from '@/api/detailQueries';
import { REMINDERS_KEY } from '@/api/markQueries';
import { NOTICES_KEY } from '@/api/noticeQueries';
import { everyonesTabKey, refreshTab, useOwnTabs } from '@/api/profileQueries';
import { queryClient } from '@/api/queryClient';
import { reload } from '@/api/reload';
import { newerOf, type ShowChange, useLiveEvents, withChanges } from '@/live';

/** Anything but a new RSVP count. */
const isRevised = (held: Show, { id, show }: ShowChange) =>
  id === held.id && (!show || show.version > held.version);

const isAnyRevised = (shows: Show[], changes: ShowChange[]) =>
  shows.some((held) => changes.some((change) => isRevised(held, change)));

const postersOf = ({ show }: ShowChange) => (show ? [show.ownerId, ...taggedBandIds(show)] : []);

function updateDetail(change: ShowChange) {
  const { id, show } = change;
  const queryKey = detailKey(id);
  const held = queryClient.getQueryData<ShowDetail | null>(queryKey);
  if (held === undefined) {
    // A first load that is under way may be older than this change. Starting it over on each RSVP could starve it.
    const readAgain = () => reload(queryKey);
    queryClient
      .getQueryCache()
      .find({ queryKey, fetchStatus: 'fetching' })
      ?.promise?.then(readAgain, () => undefined);
    return;
  }
  if (!show) queryClient.removeQueries({ queryKey, type: 'inactive' });
  if (held && show) {
    queryClient.setQueryData(queryKey, newerOf(held, show));
    // Newcomers join the end of the list, so past the first page they change nothing in view.
    if (show.rsvpCount !== held.rsvpCount && show.rsvpCount <= PAGE_SIZE + 1) reload(attendeesKey(id));
  }
  if (!held || isRevised(held, change)) reload(queryKey);
}

function updateTabs(tab: ShowTab, changes: ShowChange[]) {
  const staleIds = new Set(tab === 'posted' ? changes.filter(({ isNew }) => isNew).flatMap(postersOf) : []);
  for (const [queryKey, list] of queryClient.getQueriesData<InfiniteData<ShowPage>>({
    queryKey: everyonesTabKey(tab),
  })) {
    if (!list) continue;
    const accountId = String(queryKey.at(-1));
    const shows = list.pages.flatMap((page) => page.shows);
    const isHeld = (change: ShowChange) => shows.some(({ id }) => id === change.id);
    if (changes.some(isHeld)) {
      const pages = list.pages.map((page) => ({ ...page, shows: withChanges(page.shows, changes) }));
      queryClient.setQueryData(queryKey, { ...list, pages });
    }
    const holdsEveryPost = tab === 'posted' && list.pages.at(-1)?.nextCursor === null;
    const isMissing = (change: ShowChange) =>
      holdsEveryPost && postersOf(change).includes(accountId) && !isHeld(change);
    if (isAnyRevised(shows, changes) || changes.some(isMissing)) staleIds.add(accountId);
  }
  for (const id of staleIds) refreshTab(tab, id);
}

function onShows(changes: ShowChange[]) {
  for (const change of changes) updateDetail(change);
  for (const tab of SHOW_TABS) updateTabs(tab, changes);
  if (isAnyRevised(queryClient.getQueryData<ReminderList>(REMINDERS_KEY)?.shows ?? [], changes))
    reload(REMINDERS_KEY);

  const isGone = ({ showId }: Notice) => changes.some(({ id, show }) => id === showId && !show);
  if (queryClient.getQueryData<Notice[]>(NOTICES_KEY)?.some(isGone)) reload(NOTICES_KEY);
}

// A show that had started, or lay beyond the soonest RSVPs, may just have moved among them.
const onNotice = () => reload(REMINDERS_KEY);

function onMissed() {
  for (const key of [['show'], ['profile'], ...SHOW_TABS.map(everyonesTabKey), REMINDERS_KEY, NOTICES_KEY])
    reload(key);
}

/** Keeps Show Detail, profiles and the reminders' shows in step with the live stream, on screen or not. */
export function useLivePlans(): void {
  useOwnTabs();
  useLiveEvents({ onShows, onNotice, onMissed });
}
