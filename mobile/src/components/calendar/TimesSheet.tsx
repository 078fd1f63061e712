import { wallTimeOnNight } from '@contract/nights';
import type { SeriesScope } from '@contract/series';
import type { Show } from '@contract/shows';
import { clockOf, dayOf } from '@contract/time';
import { useState } from 'react';
import { View } from 'react-native';
import { editShow } from '@/api/calendarCalls';
import { useShowChange } from '@/api/calendarQueries';
import { describeFailure, hasFailureCode } from '@/api/failures';
import { FIELD_ROW, HALF_ROW, TimeField } from '@/components/fields/dateFields';
import { Button, Callout, Sheet, showToast } from '@/design-system';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { entriesOf } from '@/posting/entries';
import { isSame } from '@/posting/requests';
import { likelyClock, timesOf } from '@/posting/times';
import { sayDay } from '@/utils/readerWords';
import { RetimingWarning } from './OverlapWarning';
import { ScopeChoice } from './ScopeChoice';

const SAVE_LABELS = { one: 'Save this date', following: 'Save this and later dates' };

export function TimesSheet({ show, onClose }: { show: Show; onClose: () => void }) {
  const [opened] = useState(() => ({ ...entriesOf(show), start: clockOf(show.startsAtLocal) }));
  const [entries, setEntries] = useState(opened);
  const [scope, setScope] = useState<SeriesScope>('one');
  const change = useShowChange();
  const times = timesOf({ ...entries, day: dayOf(wallTimeOnNight(show.night, entries.start)) });
  const refused = hasFailureCode(change.error, 'invalid') ? change.error.fields : undefined;
  const isStale = hasFailureCode(change.error, 'stale_edit');

  function enter(clocks: Partial<typeof entries>) {
    if (refused) change.reset();
    setEntries({ ...entries, ...clocks });
  }

  function save() {
    const version = isStale ? undefined : show.version;
    change.mutate(() => editShow(show.id, { ...times, version }, scope), {
      onSuccess: () => {
        onClose();
        showToast('Times saved');
      },
    });
  }

  async function leave() {
    if (!change.isPending && (isSame(opened, entries) || (await askToDiscard()))) onClose();
  }

  const optional = (name: 'doors' | 'end') => ({
    value: entries[name],
    suggested: times && likelyClock(name, times.startsAt),
    className: HALF_ROW,
    onChange: (clock: string) => enter({ [name]: clock }),
    onClear: () => enter({ [name]: null }),
  });

  const footer = (
    <>
      {change.error && !refused && (
        <Callout
          tone="danger"
          message={describeFailure(change.error) + (isStale ? '. Save again to use these times anyway.' : '')}
        />
      )}
      <Button label={show.seriesId ? SAVE_LABELS[scope] : 'Save'} isBusy={change.isPending} onPress={save} />
    </>
  );
  return (
    <Sheet
      isOpen
      title="Change times"
      subtitle={`${sayDay(show.night)} · ${show.title}`}
      onClose={leave}
      footer={footer}
    >
      <TimeField
        label="Start time"
        hint={show.timeTba ? 'Fans see Time TBA until you save this time.' : undefined}
        error={refused?.startsAt}
        value={entries.start}
        onChange={(start) => enter({ start })}
      />
      <View className={FIELD_ROW}>
        <TimeField label="Doors (optional)" error={refused?.doorsAt} {...optional('doors')} />
        <TimeField label="End time (optional)" error={refused?.endsAt} {...optional('end')} />
      </View>
      {times && <RetimingWarning show={show} {...times} />}
      {show.seriesId !== null && <ScopeChoice show={show} action="edit" scope={scope} onChange={setScope} />}
    </Sheet>
  );
}
