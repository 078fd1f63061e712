import { wallTimeOnNight } from '@contract/nights';
import type { Show } from '@contract/shows';
import { clockOf, dayOf } from '@contract/time';
import { useState } from 'react';
import { editShow } from '@/api/calendarCalls';
import { useShowChange } from '@/api/calendarQueries';
import { describeFailure, hasFailureCode } from '@/api/failures';
import { TimeField } from '@/components/fields/dateFields';
import { Button, Callout, Sheet, showToast } from '@/design-system';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { entriesOf } from '@/posting/entries';
import { isSame } from '@/posting/requests';
import { timesOf } from '@/posting/times';
import { sayDay } from '@/utils/readerWords';
import { RetimingWarning } from './OverlapWarning';
import { useScopeQuestion } from './ScopeSheet';

export function TimesSheet({ show, onClose }: { show: Show; onClose: () => void }) {
  const [opened] = useState(() => ({ ...entriesOf(show), start: clockOf(show.startsAtLocal) }));
  const [entries, setEntries] = useState(opened);
  const { askScope, scopeSheet } = useScopeQuestion();
  const change = useShowChange();
  const times = timesOf({ ...entries, day: dayOf(wallTimeOnNight(show.night, entries.start)) });
  const refused = hasFailureCode(change.error, 'invalid') ? change.error.fields : undefined;
  const isStale = hasFailureCode(change.error, 'stale_edit');

  async function save() {
    const scope = await askScope(show, 'edit');
    if (!scope) return;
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
    suggested: entries.start,
    onChange: (clock: string) => setEntries({ ...entries, [name]: clock }),
    onClear: () => setEntries({ ...entries, [name]: null }),
  });

  const footer = (
    <>
      {change.error && !refused && (
        <Callout
          tone="danger"
          message={describeFailure(change.error) + (isStale ? '. Save again to use these times anyway.' : '')}
        />
      )}
      <Button label="Save" isBusy={change.isPending} onPress={save} />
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
      <TimeField label="Doors (optional)" error={refused?.doorsAt} {...optional('doors')} />
      <TimeField
        label="Start time"
        hint={show.timeTba ? 'Fans see Time TBA until you save this time.' : undefined}
        error={refused?.startsAt}
        value={entries.start}
        onChange={(start) => setEntries({ ...entries, start })}
      />
      <TimeField label="End time (optional)" error={refused?.endsAt} {...optional('end')} />
      {times && <RetimingWarning show={show} {...times} />}
      {scopeSheet}
    </Sheet>
  );
}
