import { nightOf, wallTimeOnNight } from '@contract/nights';
import { zoneWords } from '@contract/showWords';
import { type Clock, clockOf, dayOf, HOUR_MS, shiftWallTime } from '@contract/time';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { View } from 'react-native';
import { DateField, TimeField } from '@/components/fields/dateFields';
import type { Entries } from '@/posting/entries';
import { timesOf } from '@/posting/times';
import { sayDay } from '@/utils/readerWords';
import { Entry, useChangeEntries, useEntries } from './Entry';

// Two to a row, or one on a narrow phone.
const HALF = 'min-w-36 flex-1';
const PAIR = 'flex-row flex-wrap gap-3';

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
  const fromStart = (hours: number) => startsAt && clockOf(shiftWallTime(startsAt, hours * HOUR_MS));

  /** Moved across midnight, a show stays on its night. A date that the poster has just chosen is left alone. */
  const changeStart = (clock: Clock) =>
    change({ start: clock, day: night && !hasChosenDay ? dayOf(wallTimeOnNight(night, clock)) : day });

  return (
    <>
      <View className={PAIR}>
        <Entry name="day" className={HALF}>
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
        <Entry name="start" className={HALF}>
          {(error) => (
            <TimeField label="Start time" value={start} error={error} hint={hint} onChange={changeStart} />
          )}
        </Entry>
      </View>
      <View className={PAIR}>
        <Entry name="doors" className={HALF}>
          {(error) => (
            <TimeField
              label="Doors (optional)"
              value={doors}
              suggested={fromStart(-1)}
              error={error}
              onChange={(clock) => change({ doors: clock })}
              onClear={() => change({ doors: null })}
            />
          )}
        </Entry>
        <Entry name="end" className={HALF}>
          {(error) => (
            <TimeField
              label="End time (optional)"
              value={end}
              suggested={fromStart(3)}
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
