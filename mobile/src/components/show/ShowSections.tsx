import { townName } from '@contract/places';
import type { ShowDetail } from '@contract/shows';
import { View } from 'react-native';
import { MiniMap } from '@/components/map/MiniMap';
import { PersonRow } from '@/components/profile/PersonRow';
import { Avatar, ListRow, Section } from '@/design-system';
import { openDirections } from '@/utils/links';

export function LineupSection({ show }: { show: ShowDetail }) {
  if (show.lineup.length === 0) return null;
  return (
    <Section title="Line-up">
      <View>
        {show.lineup.map(({ name, userId }, position) => {
          const band = show.bands.find(({ id }) => id === userId);
          return band ? (
            <PersonRow key={position} person={band} detail={townName(band.homeCity)} />
          ) : (
            <ListRow key={position} leading={<Avatar name={name} size={44} />} title={name} />
          );
        })}
      </View>
    </Section>
  );
}

export function VenueSection({ show }: { show: ShowDetail }) {
  const { venue, lat, lng, approximate } = show;
  const directions = () => openDirections(show);
  return (
    <Section title="Venue">
      <MiniMap lat={lat} lng={lng} approximate={approximate} label={show.venueName} onPress={directions} />
      <View>
        <ListRow
          icon="navigation"
          title="Directions"
          detail={approximate ? 'The pin is approximate, so these use the address' : undefined}
          onPress={directions}
        />
        {venue?.accessNote ? <ListRow icon="info" title="Access" detail={venue.accessNote} /> : null}
        {venue && <PersonRow person={venue} detail="See its calendar" />}
      </View>
    </Section>
  );
}

/** Left out where the poster already appears, on the bill or as the venue. */
export function PosterSection({ show: { owner, venue, bands } }: { show: ShowDetail }) {
  if (!owner || [venue, ...bands].some((listed) => listed?.id === owner.id)) return null;
  return (
    <Section title="Posted by">
      <PersonRow person={owner} />
    </Section>
  );
}
