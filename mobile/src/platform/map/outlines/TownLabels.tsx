import type { Coordinates } from '@contract/geo';
import type { MapTown } from '@contract/places';
import { bounds, type Map as LeafletMap, type Point } from 'leaflet';
import { Text } from '@/design-system';
import { Anchored } from './Anchored';

const CITY = 250_000;
const MARK_SIZE = 44;
const NUDGES = [0, 38, -38];
// From further out, a name that stepped aside would stand over some other town.
const NUDGING_ZOOM = 8;

const boxAround = (centre: Point, width: number, height: number) =>
  bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));

/** Largest town first. A name steps aside for a pin, and gives way to a larger town's. */
function placeLabels(map: LeafletMap, towns: MapTown[], marks: Coordinates[]) {
  const pins = marks.map((mark) => boxAround(map.project(mark), MARK_SIZE, MARK_SIZE));
  const names: typeof pins = [];
  const nudges = map.getZoom() >= NUDGING_ZOOM ? NUDGES : [0];
  return towns.flatMap((town) => {
    const width = town.name.length * (town.population >= CITY ? 9 : 7);
    const centreAt = (nudge: number) => map.project(town).add([0, nudge]);
    const nudge = nudges.find(
      (down) => !pins.some((pin) => pin.overlaps(boxAround(centreAt(down), width, 16))),
    );
    const room = boxAround(centreAt(nudge ?? 0), width + 28, 52);
    if (nudge === undefined || names.some((name) => name.overlaps(room))) return [];
    names.push(room);
    return { ...town, nudge };
  });
}

export function TownLabels({
  map,
  towns,
  marks,
}: {
  map: LeafletMap;
  towns: MapTown[];
  marks: Coordinates[];
}) {
  return placeLabels(map, towns, marks).map(({ name, lat, lng, population, nudge }) => (
    <Anchored key={`${lat},${lng}`} map={map} lat={lat} lng={lng}>
      <Text
        {...(population >= CITY
          ? { variant: 'row', weight: 'semibold', tone: 'secondary' }
          : { variant: 'caption', weight: 'medium' })}
        aria-hidden
        style={{ position: 'relative', top: nudge }}
      >
        {name}
      </Text>
    </Anchored>
  ));
}
