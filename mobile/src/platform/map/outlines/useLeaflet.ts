import type { Area } from '@contract/geo';
import type { Bounds } from '@contract/places';
import { Map as LeafletMap } from 'leaflet';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { kmAtZoom, type MapSurfaceProps, MAX_ZOOM, zoomOf } from '../surface';

export interface Sight {
  map: LeafletMap;
  view: Area;
  kmAPoint: number;
  /** What is in view and a little more, in round figures so that a small move asks for the same towns. */
  surroundings: Bounds;
}

function sightOf(map: LeafletMap): Sight {
  const { lat, lng } = map.getCenter().wrap();
  const seen = map.wrapLatLngBounds(map.getBounds());
  const step = 180 / 2 ** Math.floor(map.getZoom());
  const below = (degrees: number, limit: number) => Math.max(-limit, Math.floor(degrees / step) * step);
  const above = (degrees: number, limit: number) => Math.min(limit, Math.ceil(degrees / step) * step);
  return {
    map,
    view: { lat, lng, km: kmAtZoom(map.getZoom(), lat, map.getSize().x) },
    kmAPoint: kmAtZoom(map.getZoom(), lat, 2),
    surroundings: {
      south: below(seen.getSouth(), 90),
      west: below(seen.getWest(), 180),
      north: above(seen.getNorth(), 90),
      east: above(seen.getEast(), 180),
    },
  };
}

// Leaflet throws if a map is removed while it zooms.
const ZOOM_ENDS_MS = 300;
const OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0.25,
  minZoom: 2,
  maxZoom: MAX_ZOOM,
  fadeAnimation: false,
};

/** A pin moves with the map, so a mouse drag that began on one also ends on it, which the browser calls a click. */
function ignoreClicksThatEndDrags(map: LeafletMap) {
  const swallow = (event: Event) => event.stopPropagation();
  map.on('dragstart', () => map.getContainer().addEventListener('click', swallow, true));
  map.on('dragend', () => setTimeout(() => map.getContainer().removeEventListener('click', swallow, true)));
}

/** A Leaflet map in the element, and what it shows. Nothing until the element has a size. */
export function useLeaflet(
  element: RefObject<HTMLDivElement | null>,
  { focus, isStill, onMoved, onPress }: MapSurfaceProps,
): Sight | undefined {
  const [sight, setSight] = useState<Sight>();
  const reportMove = useEffectEvent((map: LeafletMap) => {
    const next = sightOf(map);
    setSight(next);
    onMoved?.(next.view);
  });
  const reportPress = useEffectEvent(() => onPress?.());
  const goToFocus = useEffectEvent((map: LeafletMap) => {
    // A hidden tab runs no transitions, and Leaflet would wait for one to end.
    const animate = map.getContainer().clientWidth > 0 ? undefined : false;
    map.setView(focus, zoomOf(focus, map.getSize().x), { animate });
  });

  useEffect(() => {
    const container = element.current;
    if (!container) return;
    let map: LeafletMap | undefined;
    const sizes = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      if (map) return void map.invalidateSize();
      const made = (map = new LeafletMap(container, { ...OPTIONS, keyboard: !isStill }));
      made.on('moveend', () => reportMove(made)).on('click', () => reportPress());
      ignoreClicksThatEndDrags(made);
      goToFocus(made);
    });
    sizes.observe(container);
    return () => {
      sizes.disconnect();
      map?.off('moveend');
      setTimeout(() => map?.remove(), ZOOM_ENDS_MS);
    };
  }, [element, isStill]);

  const map = sight?.map;
  useEffect(() => {
    if (map) goToFocus(map);
  }, [map, focus]);
  return sight;
}
