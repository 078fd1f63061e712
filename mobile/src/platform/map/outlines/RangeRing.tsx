import { type Area, type Coordinates, KM_A_DEGREE } from '@contract/geo';
import { circle, type Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';
import { Text, usePalette } from '@/design-system';
import { sayDistance } from '@/utils/readerWords';
import { Anchored } from './Anchored';
import { roundDistance } from './roundDistance';

const INNER_RADII = [110, 280];
const EDGE = { weight: 1.5, dashArray: '2 7' };
const INNER = { weight: 1, opacity: 0.35 };

interface Range extends Area {
  label: string;
  labelAt: Coordinates;
  isEdge: boolean;
}

/** The edge of the search, and round distances inside it, which give a map without streets its sense of scale. */
export function rangesOf({ lat, lng, km: edgeKm }: Area, kmAPoint: number): Range[] {
  const inner = INNER_RADII.map((radius) => roundDistance(radius * kmAPoint)).filter(
    ({ km }) => km < edgeKm * 0.7,
  );
  return [{ km: edgeKm, label: sayDistance(edgeKm) }, ...inner].map(({ km, label }) => ({
    lat,
    lng,
    km,
    label,
    labelAt: { lat: lat + km / KM_A_DEGREE, lng },
    isEdge: km === edgeKm,
  }));
}

export function RangeRing({ map, lat, lng, km, label, labelAt, isEdge }: Range & { map: LeafletMap }) {
  const { outline } = usePalette();
  useEffect(() => {
    const style = { color: outline, fill: false, interactive: false, ...(isEdge ? EDGE : INNER) };
    const ring = circle([lat, lng], { radius: km * 1000, ...style }).addTo(map);
    return () => void ring.remove();
  }, [map, lat, lng, km, outline, isEdge]);
  return (
    <Anchored map={map} {...labelAt}>
      <Text aria-hidden variant="caption" className="relative top-2.5" style={{ fontSize: 10 }}>
        {label}
      </Text>
    </Anchored>
  );
}
