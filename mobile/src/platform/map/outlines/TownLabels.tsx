import type { Coordinates } from '@contract/geo';
import { builtUpRadiusKm, type MapTown } from '@contract/places';
import { bounds, type Map as LeafletMap, type Point } from 'leaflet';
import { Text } from '@/design-system';
import { Anchored } from './Anchored';

const CITY = 250_000;
const MARK_SIZE = 44;
const NUDGES = [0, 38, -38, 64, -64];

interface Props {
  map: LeafletMap;
  kmAPoint: number;
  towns: MapTown[];
  marks: Coordinates[];
}

const boxAround = (centre: Point, width: number, height: number) =>
  bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));

/** Largest town first. A name steps aside for a pin, within its town, and gives way to a larger town's. */
function placeLabels({ map, kmAPoint, towns, marks }: Props) {
  const pins = marks.map((mark) => boxAround(map.project(mark), MARK_SIZE, MARK_SIZE));
  const names: typeof pins = [];

  return towns.flatMap((town) => {
    const width = town.name.length * (town.population >= CITY ? 9 : 7);
    const centreAt = (nudge: number) => map.project(town).add([0, nudge]);
    const nudges = NUDGES.filter((down) => Math.abs(down) * kmAPoint <= 1 + builtUpRadiusKm(town.population));
    const nudge = nudges.find(
      (down) => !pins.some((pin) => pin.overlaps(boxAround(centreAt(down), width, 16))),
    );
    const room = boxAround(centreAt(nudge ?? 0), width + 28, 52);
    if (nudge === undefined || names.some((name) => name.overlaps(room))) return [];
    names.push(room);
    return { ...town, nudge };
  });
}

export function TownLabels(props: Props) {
  return placeLabels(props).map(({ name, lat, lng, population, nudge }) => (
    <Anchored key={`${lat},${lng}`} map={props.map} lat={lat} lng={lng}>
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
