import 'leaflet/dist/leaflet.css';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useMapTowns } from '@/api/placeQueries';
import { PRESSED, Text, usePalette } from '@/design-system';
import type { MapSurfaceProps } from '../surface';
import { Anchored } from './Anchored';
import { RangeRing, rangesOf } from './RangeRing';
import { ScaleBar } from './ScaleBar';
import { TownLabels } from './TownLabels';
import { useBackdrop } from './useBackdrop';
import { type Sight, useLeaflet } from './useLeaflet';

function Layers({
  map,
  kmAPoint,
  surroundings,
  marks = [],
  ring,
}: Sight & Pick<MapSurfaceProps, 'marks' | 'ring'>) {
  const { data: towns } = useMapTowns(surroundings);
  useBackdrop(map, usePalette(), towns);
  const ranges = ring ? rangesOf(ring, kmAPoint) : [];
  return (
    <>
      {ranges.map((range) => (
        <RangeRing key={range.km} map={map} {...range} />
      ))}
      {towns && (
        <TownLabels
          map={map}
          kmAPoint={kmAPoint}
          towns={towns}
          marks={[...marks, ...ranges.map(({ labelAt }) => labelAt)]}
        />
      )}
      {marks.map(({ id, lat, lng, face, label, onPress }) => (
        <Anchored key={id} map={map} lat={lat} lng={lng} isInteractive={Boolean(onPress)}>
          {onPress ? (
            <Pressable role="button" aria-label={label} onPress={onPress} className={PRESSED}>
              {face}
            </Pressable>
          ) : (
            face
          )}
        </Anchored>
      ))}
    </>
  );
}

/** The browser's map: bundled coasts, lakes, rivers and borders, with the gazetteer's towns. It has no streets. */
export function OutlineMap(props: MapSurfaceProps) {
  const { label, marks, ring, isStill, covered = 0 } = props;
  const element = useRef<HTMLDivElement>(null);
  const sight = useLeaflet(element, props);
  const { mapLand } = usePalette();
  return (
    <View className="absolute inset-0">
      <div
        ref={element}
        role="group"
        aria-label={label}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: mapLand,
          pointerEvents: isStill ? 'none' : 'auto',
        }}
      />
      {sight && <Layers {...sight} marks={marks} ring={ring} />}
      <View
        aria-hidden
        className="pointer-events-none absolute inset-x-4 flex-row items-end justify-between"
        style={{ bottom: covered + 8 }}
      >
        {sight && <ScaleBar kmAPoint={sight.kmAPoint} />}
        <Text variant="caption" style={{ fontSize: 10 }}>
          Natural Earth · GeoNames
        </Text>
      </View>
    </View>
  );
}
