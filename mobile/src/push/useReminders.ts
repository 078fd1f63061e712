import type { Show } from '@contract/shows';
import { type ReminderList, reminderTime } from '@contract/social';
import { useShowsToRemindOf } from '@/api/markQueries';
import { showToast } from '@/design-system';
import { useLiveWatch } from '@/live';
import { pushService } from '@/platform/pushService';
import { reminderIdOf } from '@/platform/pushTypes';
import { onSignOut, useMe } from '@/store/sessionStore';
import { sayWhen } from '@/utils/readerWords';
import { usePushPermission } from './permission';
import { useFreshData } from './useFreshData';

let lastTurn = Promise.resolve();

/** One change to the schedule at a time, so that an older one cannot finish after a newer. */
function inTurn(change: () => Promise<void>) {
  lastTurn = lastTurn
    .then(change)
    .catch(() => showToast('Your reminders could not be updated', { tone: 'warning' }));
  return lastTurn;
}

async function scheduleOnly(shows: Show[], leadMinutes: number) {
  const wanted = shows.flatMap((show) => {
    const time = reminderTime(show, leadMinutes, Date.now());
    return time === undefined ? [] : { show, at: new Date(time) };
  });
  const wantedIds = wanted.map(({ show, at }) => reminderIdOf(show.id, at));
  for (const id of await pushService.listReminderIds())
    if (!wantedIds.includes(id)) await pushService.cancel(id);
  for (const { show, at } of wanted) {
    await pushService.schedule(show.id, at, {
      title: show.title,
      body: `${sayWhen(show)} · ${show.venueName}`,
    });
  }
}

onSignOut(() => inTurn(pushService.clear));

/** Keeps the phone's scheduled reminders the same as the RSVPs that the server has. */
export function useReminders(): void {
  const rsvps = useShowsToRemindOf();
  const { reminderLeadMinutes } = useMe();
  const isAllowed = usePushPermission((permission) => permission.isAllowed);
  // Hiding a show sends its attendees no message, so their streams have to carry it.
  useLiveWatch(...(rsvps.data?.shows ?? []).map(({ id }) => id));

  const match = ({ shows }: ReminderList) => {
    if (isAllowed !== undefined) void inTurn(() => scheduleOnly(isAllowed ? shows : [], reminderLeadMinutes));
  };
  useFreshData(rsvps, match, isAllowed && reminderLeadMinutes);
}
