import type { Profile } from '@contract/accounts';
import type { Place } from '@contract/places';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AddressField } from '@/components/places/AddressField';
import { Callout, Section } from '@/design-system';
import { ownVenueId } from '@/posting/entries';
import { useMe } from '@/store/sessionStore';
import { AccountSuggestions } from './AccountSuggestions';
import { Entry, TextEntry, useChangeEntries, useEntries } from './Entry';

export function WhereFields() {
  const me = useMe();
  const ownId = ownVenueId(me);
  const { place, venueId } = useEntries(({ place, venueId }) => ({ place, venueId }));
  const change = useChangeEntries();
  const [typedName, setTypedName] = useState('');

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
          message="Linked to the venue’s account. The show joins their calendar once they accept it."
          action={{ label: 'Unlink', onPress: () => change({ venueId: ownId }) }}
        />
      )}
    </Section>
  );
}
