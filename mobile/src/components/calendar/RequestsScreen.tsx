import type { JoinRequest } from '@contract/calendars';
import { countWords } from '@contract/showWords';
import { View } from 'react-native';
import { answerLineupRequest } from '@/api/calendarCalls';
import { useRequests, useShowChange } from '@/api/calendarQueries';
import { ShowRow } from '@/components/feed/ShowRow';
import { PersonRow } from '@/components/profile/PersonRow';
import {
  BlankState,
  Button,
  Callout,
  FailedState,
  goBack,
  Page,
  showFailure,
  showToast,
  Skeleton,
  Text,
} from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { useShowActions } from './ShowActions';

const TITLES_NAMED = 3;

function wishOf({ kind, dates }: JoinRequest): string {
  if (kind === 'lineup') return 'Asks to join the line-up';
  return `Asks to put ${dates > 1 ? `${dates} dates` : 'a show'} on your calendar`;
}

function bookingsOf({ dates, alsoThatNight: titles }: JoinRequest): string {
  const more = titles.length > TITLES_NAMED ? ` and ${titles.length - TITLES_NAMED} more` : '';
  return `Also ${dates > 1 ? 'on those nights' : 'that night'}: ${titles.slice(0, TITLES_NAMED).join(', ')}${more}`;
}

function RequestEntry({ request }: { request: JoinRequest }) {
  const { kind, from, show, alsoThatNight } = request;
  const { run, actionSheets, isBusy } = useShowActions();
  const lineupChange = useShowChange();
  const { place } = useMe();

  function answer(isAccepted: boolean) {
    if (kind === 'calendar') return run(show, isAccepted ? 'accept' : 'decline');
    lineupChange
      .mutateAsync(() => answerLineupRequest(show.id, from.id, isAccepted))
      .then(() => showToast(isAccepted ? 'Added to the line-up' : 'Declined'), showFailure);
  }

  const button = (label: string) => ({
    label,
    'aria-label': `${label} ${from.displayName}, ${show.title}`,
    size: 'compact' as const,
    className: 'flex-1',
    disabled: isBusy || lineupChange.isPending || lineupChange.isSuccess,
  });
  return (
    <View className="gap-2 border-b border-line pb-7">
      <View>
        <PersonRow person={from} detail={wishOf(request)} />
        <ShowRow show={show} detail={show.lineup.map(({ name }) => name).join(', ')} />
      </View>
      {kind === 'calendar' && show.address !== place?.address && (
        <Callout icon="map-pin" message={`Listed at ${show.address}`} />
      )}
      {kind === 'calendar' && alsoThatNight.length > 0 && (
        <Callout tone="warning" message={bookingsOf(request)} />
      )}
      <View className="mt-1 flex-row gap-2">
        <Button {...button('Decline')} variant="secondary" onPress={() => answer(false)} />
        <Button {...button('Accept')} onPress={() => answer(true)} />
      </View>
      {actionSheets}
    </View>
  );
}

export function RequestsScreen() {
  const { data, error, refetch } = useRequests();
  const isVenue = useMe().accountType === 'venue';
  const unlisted = data ? data.count - data.requests.length : 0;
  return (
    <Page hasBack title="Requests">
      {!data && (error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton className="h-48" />)}
      {data?.requests.map((request) => (
        <RequestEntry key={request.show.id + request.from.id} request={request} />
      ))}
      {unlisted > 0 && <Text>{countWords(unlisted, 'later request')} will appear as you answer these.</Text>}
      {data?.count === 0 && (
        <BlankState
          icon="inbox"
          title="No requests"
          message={`When a band ${isVenue ? 'posts a show at your venue, or ' : ''}asks to join one of your line-ups, it waits here for your answer.`}
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
    </Page>
  );
}
