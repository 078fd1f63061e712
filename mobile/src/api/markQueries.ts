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

async function storeRsvp(id: string, isOn: boolean) {
  await reviseDetail(id, sendRsvp(id, isOn)).finally(() => {
    reload(attendeesKey(id));
    reload(REMINDERS_KEY);
    refreshTab('attending');
  });
}

// The wish carries the count, since the live stream may bring the new one before the call has answered.
const { flip: flipRsvp, useWish: useRsvpWish } = createToggle<{ isOn: boolean; count: number }>(storeRsvp);

export function useRsvp(show: ShowDetail) {
  const known = { isOn: show.going, count: show.rsvpCount };
  return {
    ...(useRsvpWish(show.id) ?? known),
    toggle: () =>
      flipRsvp(show.id, ({ isOn, count } = known) => ({ isOn: !isOn, count: count + (isOn ? -1 : 1) })),
  };
}

const { flip: flipSave, useWish: useSaveWish } = createToggle((id, isOn) =>
  reviseDetail(id, sendSave(id, isOn)).finally(() => refreshTab('liked')),
);

export function useSave({ id, saved }: ShowDetail) {
  return {
    isOn: useSaveWish(id)?.isOn ?? saved,
    toggle: () => flipSave(id, (pending) => ({ isOn: !(pending?.isOn ?? saved) })),
  };
}
