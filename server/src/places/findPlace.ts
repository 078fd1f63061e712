import { pointQuerySchema } from '@contract/places';
import type { Place } from '@contract/places';
import type { Scope } from '../context';
import { findPin } from './pins';
import { loadSites } from './sites/search';
import { townAt } from './towns/locate';
import { addressAtPoint, typedAddress } from './unstoredPlaces';
import { loadVenuePlaces } from './venueAccounts';

/** Any place at which this user may post. Another user's pin is not one. */
export async function findPlace(scope: Scope, placeId: string, userId: string): Promise<Place | undefined> {
  const { towns, addresses } = scope.gazetteer;
  const [source, id = '', ...rest] = placeId.split(':');
  const detail = rest.join(':');

  switch (source) {
    case 'town': {
      const town = towns.withId(Number(id));
      return town && typedAddress(detail, town);
    }
    case 'at': {
      const [lat, lng] = id.split(',');
      const point = pointQuerySchema.safeParse({ lat, lng }).data;
      return point && addressAtPoint(detail, townAt(towns, point), point);
    }
    case 'site': {
      const found = [
        ...(await loadSites(scope.db, [id], detail)),
        ...(await loadSites(await addresses, [id], detail)),
      ];
      return found.find((place) => place.placeId === placeId);
    }
    case 'pin':
      return findPin(scope, id, userId);
    case 'venue':
      return (await loadVenuePlaces(scope, [id]))[0];
    default:
      return undefined;
  }
}
