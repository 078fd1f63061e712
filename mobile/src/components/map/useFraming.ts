import type { Pin } from '@contract/feed';
import { type Area, type Coordinates, haversineKm } from '@contract/geo';
import { useState } from 'react';
import { pinKey } from './pinGroups';

const CLOSEST_KM = 3;
const ELBOW_ROOM = 1.2;

/** The origin in the middle, and the furthest pin just inside the edge. */
function framing({ lat, lng, km }: Area, pins: Pin[] = []): Area {
  const furthest = pins.reduce((most, pin) => Math.max(most, haversineKm({ lat, lng }, pin)), CLOSEST_KM);
  return { lat, lng, km: ELBOW_ROOM * (pins.length > 0 ? Math.min(km, furthest) : km) };
}

/** Where the map looks. A new origin or distance frames its pins once; after that only the reader moves it. */
export function useFraming(area: Area, pins: Pin[] | undefined, isSettled: boolean) {
  const keyAround = (centre: Coordinates) => `${pinKey(centre)},${area.km}`;
  const [focus, lookAt] = useState(() => framing(area));
  const [view, setView] = useState(focus);
  const [framed, setFramed] = useState<string[]>([]);

  function frameAll() {
    const whole = framing(area, pins);
    lookAt(whole);
    setView(whole);
    setFramed([keyAround(area)]);
  }
  if (isSettled && !framed.includes(keyAround(area))) frameAll();
  else if (framed[1] === keyAround(area)) setFramed([keyAround(area)]);

  return {
    focus,
    view,
    lookAt,
    frameAll,
    onMoved: setView,
    /** The reader has framed this coming origin already. */
    holdStillFor: (centre: Coordinates) => setFramed([keyAround(area), keyAround(centre)]),
  };
}
