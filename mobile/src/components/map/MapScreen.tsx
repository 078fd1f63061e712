import { type Coordinates, haversineKm, KM_A_DEGREE } from '@contract/geo';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePins } from '@/api/mapQueries';
import { fetchTownAt } from '@/api/placeCalls';
import { Button, GUTTER, RoundButton, showFailure, useBottomClearance, usePageWidth } from '@/design-system';
import { useFeedFilters } from '@/hooks/useFeedFilters';
import { MapSurface } from '@/platform/map/MapSurface';
import { kmAtZoom, MAX_ZOOM } from '@/platform/map/surface';
import { originAt, setOrigin } from '@/store/originStore';
import { MapHeader } from './MapHeader';
import { MapSummary } from './MapSummary';
import { PinCard } from './PinCard';
import { countShows, type PinGroup, pinKey } from './pinGroups';
import { useFraming } from './useFraming';
import { usePinMarks } from './usePinMarks';

const MOST_PLACES_LISTED = 8;
const STRAYED_SHARE_OF_VIEW = 0.15;
const CREDITS_HEIGHT = 14;
const CARD_TRIM = 90;
const LIFT_ABOVE_CARD = 80;

export function MapScreen() {
  const filters = useFeedFilters();
  const { data: pins, error, isPending, isPlaceholderData, refetch } = usePins(filters);
  const { focus, view, lookAt, frameAll, onMoved, holdStillFor } = useFraming(
    filters,
    pins,
    !isPending && !isPlaceholderData,
  );
  const width = usePageWidth();
  const clearance = useBottomClearance();
  const { height } = useWindowDimensions();
  const listHeight = height / 4;
  const roomBelowCentre = height / 2 - clearance - listHeight - CARD_TRIM;

  const [selected, select] = useState<Coordinates[]>([]);
  const selectedKeys = new Set(selected.map(pinKey));
  const selectedShows = countShows(pins?.filter((pin) => selectedKeys.has(pinKey(pin))) ?? []);

  function openGroup({ lat, lng, members, partsAtZoom = Infinity }: PinGroup) {
    const canPart = partsAtZoom <= MAX_ZOOM;
    const km = canPart ? kmAtZoom(partsAtZoom + 0.5, lat, width) : view.km;
    const degreesOf = (points: number) => (points * 2 * km) / width / KM_A_DEGREE;
    const wouldBeCovered = view.lat - lat > degreesOf(roomBelowCentre);
    if (canPart || wouldBeCovered) lookAt({ lat: lat - degreesOf(LIFT_ABOVE_CARD), lng, km });
    select(
      canPart && members.length > MOST_PLACES_LISTED
        ? []
        : members.map((pin) => ({ lat: pin.lat, lng: pin.lng })),
    );
  }
  const marks = usePinMarks({ pins, origin: filters, view, width, selected, onPress: openGroup });

  const searchHere = useMutation({
    mutationFn: fetchTownAt,
    onSuccess(town, centre) {
      holdStillFor(centre);
      setOrigin(originAt(town, centre));
    },
    onError: showFailure,
  });
  const hasLeft = (centre: Coordinates) => haversineKm(centre, view) > view.km * STRAYED_SHARE_OF_VIEW;
  // Opening a card moves the map too, which is no wish to search there.
  const hasStrayed = !isPlaceholderData && hasLeft(filters) && (selectedShows === 0 || hasLeft(focus));

  return (
    <View className="flex-1 justify-between bg-page">
      <MapSurface
        label="Map of shows"
        focus={focus}
        marks={marks}
        ring={filters}
        covered={clearance - GUTTER}
        onMoved={onMoved}
        onPress={() => select([])}
      />
      <MapHeader>
        {hasStrayed && (
          <Button
            label="Search this area"
            icon="search"
            size="compact"
            className="mt-1 self-center"
            isBusy={searchHere.isPending}
            onPress={() => searchHere.mutate(view)}
          />
        )}
      </MapHeader>
      <View
        pointerEvents="box-none"
        className="gap-2 px-4"
        style={{ paddingBottom: clearance + CREDITS_HEIGHT }}
      >
        {selectedShows > 0 ? (
          <PinCard
            key={[...selectedKeys].join()}
            places={selected}
            count={selectedShows}
            listHeight={listHeight}
            filters={filters}
            onClose={() => select([])}
          />
        ) : (
          <>
            <View className="gap-2 self-end">
              <RoundButton
                icon="plus"
                label="Zoom in"
                variant="floating"
                onPress={() => lookAt({ ...view, km: view.km / 2 })}
              />
              <RoundButton
                icon="minus"
                label="Zoom out"
                variant="floating"
                onPress={() => lookAt({ ...view, km: view.km * 2 })}
              />
              <RoundButton icon="maximize" label="Show every pin" variant="floating" onPress={frameAll} />
            </View>
            <MapSummary pins={isPlaceholderData ? undefined : pins} error={error} onRetry={refetch} />
          </>
        )}
      </View>
    </View>
  );
}
