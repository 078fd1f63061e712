export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Area extends Coordinates {
  km: number;
}

export const EARTH_RADIUS_KM = 6371;

/** Exact pins this close together are taken for one venue. */
export const SAME_PLACE_KM = 0.15;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Of latitude anywhere, and of longitude at the equator. */
export const KM_A_DEGREE = toRadians(EARTH_RADIUS_KM);

export function haversineKm(from: Coordinates, to: Coordinates): number {
  const acrossLat = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const acrossLng = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = acrossLat + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * acrossLng;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isInArea = (area: Area, point: Coordinates): boolean => haversineKm(area, point) <= area.km;
