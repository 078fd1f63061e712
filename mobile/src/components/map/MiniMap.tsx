import type { Coordinates } from '@contract/geo';
import { useMemo } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Badge, joinClasses, PRESSED } from '@/design-system';
import { MapSurface } from '@/platform/map/MapSurface';
import { ApproximateHalo, PinFace } from './faces';

const VIEW_KM = { streets: 0.5, town: 9 };
const FRAME = 'h-40 overflow-hidden rounded-panel border border-line';

interface Props extends Coordinates {
  approximate: boolean;
  label: string;
  onPress?: () => unknown;
}

export function MiniMap({ lat, lng, approximate, label, onPress }: Props) {
  // The browser's map has no streets, so it stands back far enough to show the town.
  const km = VIEW_KM[approximate || Platform.OS === 'web' ? 'town' : 'streets'];
  const focus = useMemo(() => ({ lat, lng, km }), [lat, lng, km]);
  const face = approximate ? <ApproximateHalo /> : <PinFace count={1} isSelected />;
  const picture = (
    <View aria-hidden className="flex-1">
      <MapSurface
        label={label}
        focus={focus}
        marks={[{ id: 'place', lat, lng, look: String(approximate), face }]}
        isStill
      />
      {approximate && <Badge label="Approximate" className="m-3" />}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={joinClasses(FRAME, PRESSED)}
    >
      {picture}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} className={FRAME}>
      {picture}
    </View>
  );
}
