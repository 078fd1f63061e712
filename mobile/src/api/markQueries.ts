import type { ShowDetail } from '@contract/shows';
import { useQuery } from '@tanstack/react-query';
import { attendeesKey, reviseDetail } from './detailQueries';
import { refreshTab } from './profileQueries';
import { queryClient } from './queryClient';
import { fetchReminders, sendRsvp, sendSave } from './socialCalls';
import { createToggle } from './toggles';

const REMINDERS_KEY = ['reminders'];

export const useShowsToRemindOf = () =>
  useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: ({ signal }) => fetchReminders(signal),
    staleTime: 0,
    meta: { offline: true },
  });

export const refreshReminders = (): void => void queryClient.invalidateQueries({ queryKey: REMINDERS_KEY });

// The wish carries the count, since the live stream may bring the new one before the call has answered.
const { flip: flipRsvp, useWish: useRsvpWish } = createToggle<{ isOn: boolean; count: number }>(
  async (id, isOn) => {
    await reviseDetail(id, await sendRsvp(id, isOn));
    void queryClient.invalidateQueries({ queryKey: attendeesKey(id) });
    refreshTab('attending');
    refreshReminders();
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
  await reviseDetail(id, await sendSave(id, isOn));
  refreshTab('liked');
});

export function useSave({ id, saved }: ShowDetail) {
  return {
    isOn: useSaveWish(id)?.isOn ?? saved,
    toggle: () => flipSave(id, (pending) => ({ isOn: !(pending?.isOn ?? saved) })),
  };
}
