import { phaseOf } from '@contract/nights';
import type { ShowDetail } from '@contract/shows';
import { entryWords, genreWords } from '@contract/showWords';
import { clockOf, dayOf } from '@contract/time';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAttendees } from '@/api/detailQueries';
import { useRsvp } from '@/api/markQueries';
import { ShowBadges } from '@/components/feed/ShowBadges';
import { Avatar, Badge, Icon, ListRow, Text } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { sayClock, sayDay, sayNumber, sayWhen } from '@/utils/readerWords';
import { ManageControls } from './ManageControls';

const FACES_SHOWN = 3;
// A longer title is set smaller, so that it leaves the time in view.
const LONGEST_LARGE_TITLE = 36;

function AttendeesRow({ show }: { show: ShowDetail }) {
  const { count } = useRsvp(show);
  const faces = useAttendees(show.id).data?.pages[0]?.users.slice(0, FACES_SHOWN);
  const verb = useNow((now) => (phaseOf(show, now) === 'past' ? 'went' : 'going'));
  const trailing = (
    <View className="flex-row items-center">
      {faces?.map(({ id, displayName, avatarUrl }) => (
        <View key={id} className="-ml-3 mr-2">
          <Avatar name={displayName} url={avatarUrl} size={32} />
        </View>
      ))}
      <Icon name="chevron-right" size={18} tone="muted" />
    </View>
  );
  return (
    <ListRow
      icon="users"
      title={`${sayNumber(count)} ${verb}`}
      trailing={trailing}
      onPress={() => router.push(`/show/${show.id}/attendees`)}
    />
  );
}

/** What a fan decides by: when, where, how much and with whom. */
export function ShowFacts({ show }: { show: ShowDetail }) {
  const day = dayOf(show.startsAtLocal);
  const aboutTheTime = [
    show.doorsAtLocal && `Doors ${sayClock(clockOf(show.doorsAtLocal))}`,
    day !== show.night && `The night of ${sayDay(show.night)}`,
    show.seriesId && 'A regular night',
  ];
  const entry = entryWords(show);
  return (
    <View className="gap-2">
      <ShowBadges show={show} />
      <Text variant={show.title.length > LONGEST_LARGE_TITLE ? 'sheetTitle' : 'title'} aria-level={1}>
        {show.title}
      </Text>
      <ManageControls show={show} />
      <View>
        <ListRow
          icon="calendar"
          title={sayWhen(show, { hasEnd: true })}
          tone="accent"
          detail={aboutTheTime.filter(Boolean).join(' · ') || undefined}
        />
        <ListRow icon="map-pin" title={show.venueName} detail={show.address} />
        {entry !== '' && <ListRow icon="tag" title={entry} />}
        <AttendeesRow show={show} />
      </View>
      {show.genres.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {show.genres.map((genre) => (
            <Badge key={genre} label={genreWords(genre)} />
          ))}
        </View>
      )}
    </View>
  );
}
