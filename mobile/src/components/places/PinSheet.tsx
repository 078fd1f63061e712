import { type Area, type Coordinates, haversineKm } from '@contract/geo';
import { MAX_ADDRESS_LENGTH, type Place, TOWN_REACH_KM } from '@contract/places';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { describeFailure } from '@/api/failures';
import { useCreatePin } from '@/api/placeQueries';
import { OriginDot, PlaceNeedle } from '@/components/map/faces';
import { Button, Callout, Sheet, Text } from '@/design-system';
import { readPosition } from '@/platform/location';
import { MapSurface } from '@/platform/map/MapSurface';
import { LocationProblem } from './LocationProblem';

const VIEW_KM = { town: 3, street: 0.4 };
// A map settles a few points off where it was sent, which is no choice of the user's.
const DELIBERATE_SHARE_OF_VIEW = 0.02;

const GUIDANCE =
  Platform.OS === 'web'
    ? 'Move the map to the spot. It shows no streets here.'
    : 'Move the map until the pin is on the door.';

interface Props {
  suggestion: Place;
  typedText: string;
  onPinned: (place: Place) => void;
  onClose: () => void;
}

/** The suggested town is a guess where the text named none that is known, or the pin has left it. */
function labelFor(suggestion: Place, typedText: string, spot: Coordinates) {
  const namesUnknownTown =
    typedText.includes(',') && suggestion.address === `${typedText}, ${suggestion.town}`;
  const hasLeftTown = haversineKm(suggestion, spot) > TOWN_REACH_KM;
  return (namesUnknownTown || hasLeftTown ? typedText : suggestion.address).slice(0, MAX_ADDRESS_LENGTH);
}

export function PinSheet({ suggestion, typedText, onPinned, onClose }: Props) {
  const isStreet = suggestion.kind === 'street';
  const [focus, setFocus] = useState<Area>({
    lat: suggestion.lat,
    lng: suggestion.lng,
    km: VIEW_KM[isStreet ? 'street' : 'town'],
  });
  const [spot, setSpot] = useState<Coordinates>();
  const pinning = useCreatePin();
  const locating = useMutation({
    mutationFn: readPosition,
    onSuccess(position) {
      if (typeof position === 'string') return;
      setSpot(position);
      setFocus({ ...position, km: VIEW_KM.street });
    },
  });

  function followMap(view: Area) {
    if (spot ?? haversineKm(suggestion, view) > view.km * DELIBERATE_SHARE_OF_VIEW) setSpot(view);
  }

  function pin({ lat, lng }: Coordinates, approximate: boolean) {
    const label = labelFor(suggestion, typedText, { lat, lng });
    pinning.mutate({ label, lat, lng, approximate }, { onSuccess: onPinned });
  }

  const footer = (
    <>
      {typeof locating.data === 'string' && (
        <LocationProblem problem={locating.data} instead="Move the map instead." />
      )}
      {pinning.error && <Callout tone="danger" message={describeFailure(pinning.error)} />}
      <Button
        label="Use this spot"
        disabled={!spot}
        isBusy={pinning.isPending && !pinning.variables.approximate}
        onPress={() => spot && pin(spot, false)}
      />
      <Button
        label={`Keep ${isStreet ? 'the street' : 'town centre'} (approximate)`}
        variant="quiet"
        size="compact"
        isBusy={pinning.isPending && pinning.variables.approximate}
        onPress={() => pin(suggestion, true)}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Place the pin"
      subtitle={labelFor(suggestion, typedText, spot ?? suggestion)}
      footer={footer}
    >
      <View
        className="overflow-hidden rounded-panel border border-line"
        style={{ height: Math.min(380, Math.max(180, useWindowDimensions().height - 440)) }}
      >
        <MapSurface
          label="Map. Move it until the pin is on the door"
          focus={focus}
          marks={[
            { id: 'centre', lat: suggestion.lat, lng: suggestion.lng, look: 'dot', face: <OriginDot /> },
          ]}
          onMoved={followMap}
        />
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <PlaceNeedle />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="label" weight="regular" className="min-w-36 flex-1">
          {GUIDANCE}
        </Text>
        <Button
          label="Use my position"
          icon="navigation"
          variant="secondary"
          size="compact"
          isBusy={locating.isPending}
          onPress={() => locating.mutate({ mayAsk: true })}
        />
      </View>
    </Sheet>
  );
}
