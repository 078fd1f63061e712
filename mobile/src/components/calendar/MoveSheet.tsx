import { monthOf } from '@contract/calendars';
import { hostOf, type Show } from '@contract/shows';
import { type Day, shiftWallTime } from '@contract/time';
import { useState } from 'react';
import { moveShow } from '@/api/calendarCalls';
import { useShowChange } from '@/api/calendarQueries';
import { describeFailure } from '@/api/failures';
import { Button, Callout, FailedState, Sheet, showToast, Text } from '@/design-system';
import { sayDay } from '@/utils/readerWords';
import { MonthBar } from './MonthBar';
import { MonthGrid } from './MonthGrid';
import { RetimingWarning } from './OverlapWarning';
import { useMonthPages } from './useMonthPages';

function plannedOn(night: Day, show: Show) {
  const moved = (time: string) => shiftWallTime(time, Date.parse(night) - Date.parse(show.night));
  return { startsAt: moved(show.startsAtLocal), endsAt: show.endsAtLocal && moved(show.endsAtLocal) };
}

function consequencesOfMoving(show: Show): string {
  const isGuest = (hostOf(show) ?? show.ownerId) !== show.ownerId;
  return [
    show.seriesId ? 'Only this date moves, at the same times.' : 'The times stay the same.',
    show.rsvpCount > 0 && 'RSVPs stay, and everyone who is going is told.',
    isGuest && 'The venue is asked again.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The new night is picked on the owner's own month, where the free ones can be seen. */
export function MoveSheet({ show, onClose }: { show: Show; onClose: () => void }) {
  const pages = useMonthPages(show.ownerId, monthOf(show.night));
  const [chosen, setChosen] = useState(show.night);
  const change = useShowChange();
  const hasChosen = chosen !== show.night;

  const choose = (night: Day) => {
    change.reset();
    setChosen(night);
  };
  const move = () =>
    change.mutate(() => moveShow(show.id, chosen), {
      onSuccess: () => {
        onClose();
        showToast(`Moved to ${sayDay(chosen)}`);
      },
    });

  const leave = () => change.isPending || onClose();

  const footer = (
    <>
      {hasChosen && <RetimingWarning show={show} {...plannedOn(chosen, show)} />}
      {change.error && <Callout tone="danger" message={describeFailure(change.error)} />}
      <Button
        label={hasChosen ? `Move to ${sayDay(chosen)}` : 'Pick a night'}
        disabled={!hasChosen}
        isBusy={change.isPending}
        onPress={move}
      />
    </>
  );
  return (
    <Sheet isOpen isTall title="Move to another date" subtitle={show.title} onClose={leave} footer={footer}>
      <Text>{consequencesOfMoving(show)}</Text>
      <MonthBar {...pages} />
      {pages.error && !pages.shows ? (
        <FailedState error={pages.error} onRetry={pages.refetch} />
      ) : (
        <MonthGrid
          {...pages}
          tileFor={(night) => ({
            isChosen: night === chosen,
            onPress: night >= pages.tonight ? () => choose(night) : undefined,
          })}
        />
      )}
    </Sheet>
  );
}
