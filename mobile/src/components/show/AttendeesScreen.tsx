import { isPoster } from '@contract/accounts';
import type { Show } from '@contract/shows';
import { useAttendees } from '@/api/detailQueries';
import { LoadedList } from '@/components/lists/LoadedList';
import { PersonRow } from '@/components/profile/PersonRow';
import { BlankState, goBack, Page } from '@/design-system';

export function AttendeesScreen({ show }: { show: Show }) {
  const attendees = useAttendees(show.id);
  return (
    <Page title="Attendees" subtitle={show.title} hasBack scrolls={false}>
      <LoadedList
        source={attendees}
        data={attendees.data?.pages.flatMap((page) => page.users)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonRow person={item} detail={isPoster(item) ? undefined : ''} />}
        blank={
          <BlankState
            icon="users"
            title="No RSVPs yet"
            message="Everyone who RSVPs is listed here."
            action={{ label: 'See the show', onPress: goBack }}
          />
        }
      />
    </Page>
  );
}
