import { type Area, type Coordinates, KM_A_DEGREE } from '@contract/geo';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { Icon, Text, usePalette, useSchemeName } from '@/design-system';
import { googleStyleOf } from './googleStyle';
import { kmADegreeEast, type MapMark, type MapSurfaceProps } from './surface';

const GLIDE_MS = 350;
const DRAWING_MS = 600;

const pointOf = ({ lat, lng }: Coordinates) => ({ latitude: lat, longitude: lng });

// The region is flatter than any map, so that the width alone decides the zoom.
const regionOf = (view: Area): Region => ({
  ...pointOf(view),
  latitudeDelta: view.km / 2 / KM_A_DEGREE,
  longitudeDelta: (2 * view.km) / kmADegreeEast(view.lat),
});

function Mark({ id, face, label, onPress, ...point }: MapMark) {
  // A marker that tracks its view is drawn on every frame, so it stops once settled. Android does not start again,
  // which is why a new look is a new marker.
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={id}
      coordinate={pointOf(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={onPress ? 1 : 0}
      tracksViewChanges={!isSettled}
      accessibilityRole={onPress && 'button'}
      accessibilityLabel={label}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false}>{face}</View>
    </Marker>
  );
}

function NativeMap({ usesGoogle, ...props }: MapSurfaceProps & { usesGoogle: boolean }) {
  const { label, focus, marks, ring, isStill = false, covered = 0, onMoved, onPress } = props;
  const palette = usePalette();
  const scheme = useSchemeName();
  const style = useMemo(() => googleStyleOf(palette), [palette]);
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionOf(focus), GLIDE_MS);
  }, [focus, isReady]);

  return (
    <View pointerEvents={isStill ? 'none' : 'auto'} className="absolute inset-0 bg-chip">
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        provider={usesGoogle ? PROVIDER_GOOGLE : undefined}
        customMapStyle={style}
        userInterfaceStyle={scheme}
        initialRegion={regionOf(focus)}
        mapPadding={isReady ? { top: covered, bottom: covered, left: 0, right: 0 } : undefined}
        liteMode={isStill}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
        onRegionChangeComplete={({ latitude: lat, longitude: lng, longitudeDelta }) =>
          isReady && onMoved?.({ lat, lng, km: (((longitudeDelta + 360) % 360) / 2) * kmADegreeEast(lat) })
        }
      >
        {ring && (
          <Circle
            center={pointOf(ring)}
            radius={ring.km * 1000}
            strokeColor={palette.outline}
            fillColor="transparent"
          />
        )}
        {marks?.map((mark) => (
          <Mark key={`${mark.id} ${scheme} ${mark.look}`} {...mark} />
        ))}
      </MapView>
    </View>
  );
}

/** Google's SDK ends the app if it has no key. iOS then has its own map, and Expo Go always uses the phone's own. */
export function MapSurface(props: MapSurfaceProps) {
  const keys: Partial<Record<string, boolean>> | undefined = Constants.expoConfig?.extra?.hasMapsKey;
  const hasKey = Boolean(keys?.[Platform.OS]);
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  if (hasKey || isExpoGo || Platform.OS === 'ios') {
    return <NativeMap {...props} usesGoogle={hasKey && !isExpoGo} />;
  }
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-chip px-8">
      <Icon name="map" size={24} tone="muted" />
      <Text variant="row">This build has no map</Text>
      <Text variant="label" weight="regular" className="text-center">
        Set GOOGLE_MAPS_ANDROID_KEY and build the app again.
      </Text>
    </View>
  );
}
