import { type Area, type Coordinates, KM_A_DEGREE, toRadians } from '@contract/geo';
import type { ReactNode } from 'react';

export interface MapMark extends Coordinates {
  id: string;
  /** Changes whenever `face` does. A phone draws a face into a picture, and must be told to draw it again. */
  look: string;
  face: ReactNode;
  /** What a screen reader says. A mark without it is decoration. */
  label?: string;
  onPress?: () => void;
}

/** A view is an Area: its centre, and the distance from there to the left and right edges. */
export interface MapSurfaceProps {
  label: string;
  /** The map goes there each time that this is a new object. */
  focus: Area;
  marks?: MapMark[];
  ring?: Area;
  /** A picture, which lets touches through. */
  isStill?: boolean;
  /** How much of the top and the foot other things cover. Credits keep clear of it. */
  covered?: number;
  onMoved?: (view: Area) => void;
  onPress?: () => void;
}

export const TILE_SIZE = 256;
export const MAX_ZOOM = 18;

export const kmADegreeEast = (lat: number): number => KM_A_DEGREE * Math.cos(toRadians(lat));

/** Half of the width that a map shows at this zoom level. */
export const kmAtZoom = (zoom: number, lat: number, width: number): number =>
  (180 * kmADegreeEast(lat) * width) / (TILE_SIZE * 2 ** zoom);

export const zoomOf = ({ lat, km }: Area, width: number): number => Math.log2(kmAtZoom(0, lat, width) / km);
