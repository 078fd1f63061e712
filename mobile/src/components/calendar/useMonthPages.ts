import { type Month, monthOf } from '@contract/calendars';
import { nightOf } from '@contract/nights';
import { MINUTE_MS, msToWallTime } from '@contract/time';
import { useState } from 'react';
import { useCalendarMonth } from '@/api/calendarQueries';
import { useNow } from '@/hooks/useNow';
import { readerWallTime } from '@/utils/readerWords';

/** An account's calendar, a month at a time. Tonight goes by the venue's clock, once the server has told it. */
export function useMonthPages(accountId: string, openAt?: Month) {
  const [{ utcOffsetMinutes, learntAt }, setClock] = useState({
    utcOffsetMinutes: null as number | null,
    learntAt: 0,
  });
  const tonight = useNow((now) =>
    nightOf(
      utcOffsetMinutes === null ? readerWallTime(now) : msToWallTime(now + utcOffsetMinutes * MINUTE_MS),
    ),
  );
  const [month = monthOf(tonight), turnTo] = useState(openAt);
  const { data, dataUpdatedAt, error, refetch } = useCalendarMonth(accountId, month);
  if (data && dataUpdatedAt > learntAt)
    setClock({ utcOffsetMinutes: data.utcOffsetMinutes, learntAt: dataUpdatedAt });
  return { accountId, month, tonight, turnTo, shows: data?.shows, error, refetch };
}

export type MonthPages = ReturnType<typeof useMonthPages>;
