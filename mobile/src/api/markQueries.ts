import type { ShowDetail } from '@contract/shows';
import { useQuery } from '@tanstack/react-query';
import { attendeesKey, reviseDetail } from './detailQueries';
import { refreshTab } from './profileQueries';
import { reload } from './reload';
import { fetchReminders, sendRsvp, sendSave } from './socialCalls';
import { createToggle } from './toggles';

export const REMINDERS_KEY = ['reminders'];

export const useShowsToRemindOf = () =>
  useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: ({ signal }) => fetchReminders(signal),
    staleTime: 0,
    meta: { offline: true },
  });

// The wish carries the count, since the live stream may bring the new one before the call has answered.
const { flip: flipRsvp, useWish: useRsvpWish } = createToggle<{ isOn: boolean; count: number }>(
  async (id, isOn) => {
    reviseDetail(id, await sendRsvp(id, isOn));
    reload(attendeesKey(id));
    refreshTab('attending');
    reload(REMINDERS_KEY);
  },
);

export function useRsvp(show: ShowDetail) {
  const known = { isOn: show.going, count: show.rsvpCount };
  return {
    ...(useRsvpWish(show.id) ?? known),
    toggle: () =>
      flipRsvp(show.id, ({ isOn, count } = known) => ({ isOn: !isOn, count: count + (isOn ? -1 : 1) })),
  };
}

const { flip: flipSave, useWish: useSaveWish } = createToggle(async (id, isOn) => {
  reviseDetail(id, await sendSave(id, isOn));
  refreshTab('liked');
});

export function useSave({ id, saved }: ShowDetail) {
  return {
    isOn: useSaveWish(id)?.isOn ?? saved,
    toggle: () => flipSave(id, (pending) => ({ isOn: !(pending?.isOn ?? saved) })),
  };
}
