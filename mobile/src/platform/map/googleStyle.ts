import type { Palette } from '@contract/palette';
import type { MapStyleElement } from 'react-native-maps';

const HIDDEN = [{ visibility: 'off' }];

/** A quiet map in the app's colours, on which the pins are the only points of interest. */
export const googleStyleOf = (palette: Palette): MapStyleElement[] => [
  { elementType: 'geometry', stylers: [{ color: palette.mapLand }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: palette.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapLand }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: palette.outline }] },
  {
    featureType: 'administrative.locality',
    elementType: 'labels.text.fill',
    stylers: [{ color: palette.secondary }],
  },
  { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapRoad }] },
  { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: palette.line }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.mapWater }] },
];
