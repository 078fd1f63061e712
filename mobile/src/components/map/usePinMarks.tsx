import type { Pin } from '@contract/feed';
import { type Area, type Coordinates, haversineKm } from '@contract/geo';
import { countWords } from '@contract/showWords';
import { DAY_MS } from '@contract/time';
import { useMemo } from 'react';
import { useNow } from '@/hooks/useNow';
import { type MapMark, zoomOf } from '@/platform/map/surface';
import { sayDistance } from '@/utils/readerWords';
import { ClusterFace, OriginDot, PinFace } from './faces';
import { groupPins, type PinGroup, pinKey } from './pinGroups';

interface Options {
  pins: Pin[] | undefined;
  origin: Coordinates;
  view: Area;
  width: number;
  selected: Coordinates[];
  onPress: (group: PinGroup) => void;
}

export function usePinMarks({ pins, origin, view, width, selected, onPress }: Options): MapMark[] {
  const now = useNow();

  const groupsIn = useMemo(() => groupPins(pins ?? []), [pins]);
  const groups = useMemo(() => groupsIn(view, zoomOf(view, width)), [groupsIn, view, width]);

  const marks = groups.map((group): MapMark => {
    const { lat, lng, count, members } = group;
    const isSoon = Date.parse(group.firstStartsAt) - now <= DAY_MS;
    const isSelected = selected.some((chosen) => members.some((pin) => pinKey(pin) === pinKey(chosen)));
    const Face = members.length > 1 ? ClusterFace : PinFace;
    const places = members.length > 1 ? ` at ${members.length} places` : '';
    return {
      id: pinKey(group),
      lat,
      lng,
      label: `${countWords(count, 'show')}${places}, ${sayDistance(haversineKm(origin, group))} away${isSoon ? ', within 24 hours' : ''}`,
      look: [count, isSoon, isSelected].join(),
      face: <Face count={count} isSoon={isSoon} isSelected={isSelected} />,
      onPress: () => onPress(group),
    };
  });
  return [{ id: 'origin', lat: origin.lat, lng: origin.lng, look: 'dot', face: <OriginDot /> }, ...marks];
}
