import { firstDayOf, monthOf } from '@contract/calendars';
import { phaseOf } from '@contract/nights';
import { hostOf, type Show } from '@contract/shows';
import { countWords } from '@contract/showWords';
import type { Day } from '@contract/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, FailedState, Pill, RoundButton, Skeleton, Text } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/store/sessionStore';
import { openShow } from '@/utils/openShow';
import { BlankMonth } from './BlankMonth';
import { placeWords } from './CalendarRow';
import { MonthBar } from './MonthBar';
import { MonthGrid } from './MonthGrid';
import { NightList } from './NightList';
import { NightSheet } from './NightSheet';
import { useShowActions } from './ShowActions';
import type { MonthPages } from './useMonthPages';

const SHOWS_UNDER_GRID = 3;
/** A grid of seven columns cannot grow with the text, so from this size the month opens as a list. */
const LARGE_TEXT = 1.5;

const postOn = (night: Day) => router.push(`/post?night=${night}`);

const isAllAtHome = (shows: Show[], accountId: string) =>
  shows.every((show) => hostOf(show) === accountId) && new Set(shows.map(placeWords)).size <= 1;

function tallyOf(shows: Show[]): string {
  const cancelled = shows.filter(({ status }) => status === 'cancelled').length;
  return countWords(shows.length - cancelled, 'show') + (cancelled > 0 ? ` · ${cancelled} cancelled` : '');
}

/** An account's calendar. It does not scroll by itself. */
export function MonthView({ pages }: { pages: MonthPages }) {
  const { accountId, month, tonight, shows } = pages;
  const now = useNow();
  const actions = useShowActions();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_TEXT;
  const [isList, setIsList] = useState(hasLargeText);
  const [openNight, setOpenNight] = useState<Day>();

  const isMine = useMe().id === accountId;
  const postingOn = (night: Day) => (isMine && night >= tonight ? () => postOn(night) : undefined);
  const namesPlace = !isAllAtHome(shows ?? [], accountId);
  const listed = isList
    ? shows
    : shows?.filter((show) => phaseOf(show, now) !== 'past').slice(0, SHOWS_UNDER_GRID);
  const hasFailed = !shows && pages.error !== null;

  const tileFor = (night: Day, own: Show[]) => {
    const onPost = postingOn(night);
    return own.length > 0
      ? { onPress: () => setOpenNight(night) }
      : { onPress: onPost, invitation: onPost && 'post a show' };
  };

  return (
    <View className="gap-3">
      <View className="gap-2">
        <MonthBar {...pages} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1 items-start">
            {isMine && shows?.length === 0 ? (
              <Button
                label="Import a calendar"
                variant="quiet"
                size="compact"
                className="-mx-3.5"
                onPress={() => router.push('/bring')}
              />
            ) : (
              <Text variant="label">{shows && tallyOf(shows)}</Text>
            )}
          </View>
          <Pill label="Today" onPress={() => pages.turnTo(undefined)} />
          <RoundButton
            icon={isList ? 'grid' : 'list'}
            label={isList ? 'Show as a grid' : 'Show as a list'}
            onPress={() => setIsList(!isList)}
          />
        </View>
      </View>
      {hasFailed && <FailedState error={pages.error} onRetry={pages.refetch} />}
      {!hasFailed && !isList && <MonthGrid {...pages} tileFor={tileFor} />}
      {!hasFailed && isList && !shows && [1, 2, 3].map((row) => <Skeleton key={row} className="h-20" />)}
      {listed && (
        <NightList
          key={month}
          shows={listed}
          {...{ tonight, namesPlace }}
          onOpen={({ id }) => openShow(id)}
          onManage={actions.openActions}
        />
      )}
      {shows?.length === 0 && (
        <BlankMonth {...pages} onPost={postingOn(month === monthOf(tonight) ? tonight : firstDayOf(month))} />
      )}
      {openNight !== undefined && (
        <NightSheet
          night={openNight}
          shows={shows?.filter(({ night }) => night === openNight) ?? []}
          {...{ namesPlace, actions }}
          onPost={postingOn(openNight)}
          onClose={() => setOpenNight(undefined)}
        />
      )}
      {actions.actionSheets}
    </View>
  );
}
