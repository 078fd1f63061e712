import type { Coordinates } from '@contract/geo';
import { divIcon, type Map as LeafletMap, marker } from 'leaflet';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

interface Props extends Coordinates {
  map: LeafletMap;
  isInteractive?: boolean;
  children: ReactNode;
}

function createHolder() {
  const holder = document.createElement('div');
  holder.style.cssText = 'position: absolute; width: max-content; transform: translate(-50%, -50%)';
  return holder;
}

/** Keeps its children centred on a point of the map. */
export function Anchored({ map, lat, lng, isInteractive = false, children }: Props) {
  const [holder] = useState(createHolder);
  // The world repeats sideways, and the point belongs on the copy that is in view.
  const lngInView = lng + 360 * Math.round((map.getCenter().lng - lng) / 360);
  useEffect(() => {
    const icon = divIcon({ html: holder, className: '', iconSize: [0, 0] });
    const options = {
      icon,
      keyboard: false,
      interactive: isInteractive,
      zIndexOffset: isInteractive ? 10_000 : 0,
    };
    const anchor = marker([lat, lngInView], options).addTo(map);
    // Leaflet hands a click to the map unless the marker listens for it.
    anchor.on('click', () => undefined);
    return () => void anchor.remove();
  }, [map, holder, lat, lngInView, isInteractive]);
  return createPortal(children, holder);
}
