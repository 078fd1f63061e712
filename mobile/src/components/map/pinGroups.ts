import type { Pin } from '@contract/feed';
import { type Area, type Coordinates, KM_A_DEGREE } from '@contract/geo';
import Supercluster from 'supercluster';
import { kmADegreeEast, MAX_ZOOM, TILE_SIZE } from '@/platform/map/surface';

/** One pin, or several that would overlap on the screen. */
export interface PinGroup extends Pin {
  members: Pin[];
  /** The zoom level at which a cluster comes apart. Past MAX_ZOOM it never does. */
  partsAtZoom?: number;
}

const OVERLAP_POINTS = 42;
// In half-widths of the view: enough for a tall screen, and for a drag to find pins waiting.
const REACH = { across: 2, down: 3.5 };

export const pinKey = ({ lat, lng }: Coordinates): string => `${lat},${lng}`;

export const countShows = (pins: Pin[]): number => pins.reduce((sum, pin) => sum + pin.count, 0);

export function groupPins(pins: Pin[]): (view: Area, zoom: number) => PinGroup[] {
  const index = new Supercluster<{ pin: Pin }>({
    radius: OVERLAP_POINTS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return (view, zoom) => {
    const across = (REACH.across * view.km) / kmADegreeEast(view.lat);
    const down = (REACH.down * view.km) / KM_A_DEGREE;
    const level = Math.min(MAX_ZOOM, Math.floor(zoom + 0.05));
    return index
      .getClusters([view.lng - across, view.lat - down, view.lng + across, view.lat + down], level)
      .map(({ properties, geometry }) => {
        if (!('cluster_id' in properties)) return { ...properties.pin, members: [properties.pin] };
        const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin);
        const [lng = 0, lat = 0] = geometry.coordinates;
        return {
          lat,
          lng,
          members,
          count: countShows(members),
          firstStartsAt: members
            .map((pin) => pin.firstStartsAt)
            .reduce((first, next) => (next < first ? next : first)),
          partsAtZoom: index.getClusterExpansionZoom(properties.cluster_id),
        };
      });
  };
}
