import type { Profile } from '@contract/accounts';
import type { Place } from '@contract/places';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSuggestions } from '@/api/placeQueries';
import { AddressField } from '@/components/places/AddressField';
import { SuggestionRow } from '@/components/places/SuggestionRow';
import { Callout, Section } from '@/design-system';
import { useDebounced } from '@/hooks/useDebounced';
import { ownVenueId } from '@/posting/entries';
import { useOriginStore } from '@/store/originStore';
import { useMe } from '@/store/sessionStore';
import { AccountSuggestions } from './AccountSuggestions';
import { Entry, TextEntry, useChangeEntries, useEntries } from './Entry';

const MOST_KNOWN_VENUES = 3;

/** The gazetteer's venues of this name. They have an address, but no account. */
function useKnownVenues(name: string): Place[] {
  const { lat, lng } = useOriginStore((state) => state.origin) ?? {};
  const { data: places = [] } = useSuggestions({ q: useDebounced(name.trim()), lat, lng });
  const venues = places.filter(({ kind, venueId }) => kind === 'venue' && !venueId);
  return name.trim() ? venues.slice(0, MOST_KNOWN_VENUES) : [];
}

/** `hostId` is the venue that has already accepted the show. */
export function WhereFields({ hostId }: { hostId?: string | null }) {
  const me = useMe();
  const ownId = ownVenueId(me);
  const { place, venueId } = useEntries(({ place, venueId }) => ({ place, venueId }));
  const change = useChangeEntries();
  const [typedName, setTypedName] = useState('');
  const knownVenues = useKnownVenues(typedName);

  function pickVenue(venue: Profile) {
    setTypedName('');
    Keyboard.dismiss();
    // A venue with no public address leaves the address to the poster, but never with another venue's.
    change({
      venueName: venue.displayName,
      venueId: venue.id,
      place: venue.place ?? (place?.venueId || place?.placeId === me.placeId ? null : place),
    });
  }

  function pickPlace(picked: Place) {
    setTypedName('');
    Keyboard.dismiss();
    const leavesVenue = Boolean(place?.venueId) && place?.venueId !== ownId;
    change(({ venueName }) => ({
      place: picked,
      venueId: picked.venueId ?? (leavesVenue ? ownId : venueId),
      venueName: picked.name ?? venueName,
    }));
  }

  return (
    <Section title="Where">
      <AccountSuggestions
        text={typedName}
        accountType="venue"
        verb="Play at"
        chosenIds={[venueId]}
        onPick={pickVenue}
        otherRows={knownVenues.map((known) => (
          <SuggestionRow key={known.placeId} place={known} onPick={pickPlace} />
        ))}
      >
        <TextEntry
          name="venueName"
          label="Venue name"
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={setTypedName}
        />
      </AccountSuggestions>
      <Entry name="place">
        {(error) => (
          <AddressField
            label="Address"
            address={place?.address}
            approximate={place?.approximate}
            error={error}
            onPick={pickPlace}
          />
        )}
      </Entry>
      {venueId !== null && venueId !== me.id && (
        <Callout
          icon="link"
          message={
            venueId === hostId
              ? 'On the venue’s calendar. Another night or address asks them again.'
              : 'Linked to the venue’s account. The show joins their calendar once they accept it.'
          }
          action={{ label: 'Unlink', onPress: () => change({ venueId: ownId }) }}
        />
      )}
    </Section>
  );
}
