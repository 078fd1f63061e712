import { nightOf, wallTimeOnNight } from '@contract/nights';
import { zoneWords } from '@contract/showWords';
import { type Clock, dayOf } from '@contract/time';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { View } from 'react-native';
import { DateField, FIELD_ROW, HALF_ROW, TimeField } from '@/components/fields/dateFields';
import type { Entries } from '@/posting/entries';
import { likelyClock, timesOf } from '@/posting/times';
import { sayDay } from '@/utils/readerWords';
import { Entry, useChangeEntries, useEntries } from './Entry';

function startHint({ start, assumedStart, place }: Entries) {
  if (!start && assumedStart) return 'Shown as Time TBA';
  return place && place.timeZone !== getCalendars()[0].timeZone ? zoneWords(place) : undefined;
}

export function WhenFields() {
  const { day, start, end, doors } = useEntries(({ day, start, end, doors }) => ({ day, start, end, doors }));
  const { startsAt, endsAt } = useEntries(timesOf) ?? {};
  const hint = useEntries(startHint);
  const change = useChangeEntries();
  const [hasChosenDay, setChosenDay] = useState(false);
  const night = startsAt && nightOf(startsAt);

  /** Moved across midnight, a show stays on its night. A date that the poster has just chosen is left alone. */
  const changeStart = (clock: Clock) =>
    change({ start: clock, day: night && !hasChosenDay ? dayOf(wallTimeOnNight(night, clock)) : day });

  return (
    <>
      <View className={FIELD_ROW}>
        <Entry name="day" className={HALF_ROW}>
          {(error) => (
            <DateField
              label="Date"
              value={day}
              error={error}
              hint={night && night !== day ? `Listed on the night of ${sayDay(night)}` : undefined}
              onChange={(chosen) => {
                setChosenDay(true);
                change({ day: chosen });
              }}
            />
          )}
        </Entry>
        <Entry name="start" className={HALF_ROW}>
          {(error) => (
            <TimeField label="Start time" value={start} error={error} hint={hint} onChange={changeStart} />
          )}
        </Entry>
      </View>
      <View className={FIELD_ROW}>
        <Entry name="doors" className={HALF_ROW}>
          {(error) => (
            <TimeField
              label="Doors (optional)"
              value={doors}
              suggested={startsAt && likelyClock('doors', startsAt)}
              error={error}
              onChange={(clock) => change({ doors: clock })}
              onClear={() => change({ doors: null })}
            />
          )}
        </Entry>
        <Entry name="end" className={HALF_ROW}>
          {(error) => (
            <TimeField
              label="End time (optional)"
              value={end}
              suggested={startsAt && likelyClock('end', startsAt)}
              error={error}
              hint={endsAt && dayOf(endsAt) !== day ? `On ${sayDay(dayOf(endsAt))}` : undefined}
              onChange={(clock) => change({ end: clock })}
              onClear={() => change({ end: null, daysToEnd: 0 })}
            />
          )}
        </Entry>
      </View>
    </>
  );
}
