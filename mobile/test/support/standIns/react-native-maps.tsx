import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Move it with `fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, { isGesture: true })`. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete?.(region, { isGesture: false }),
  }));
  const reportReady = useEffectEvent(() => void props.onMapReady?.());
  useEffect(() => reportReady(), []);
  return <View testID="map" {...props} />;
}

export const Marker = ({ onPress, ...props }) => (
  <Pressable
    testID="marker"
    {...props}
    onPress={() => onPress?.({ stopPropagation: jest.fn(), nativeEvent: {} })}
  />
);

export const Circle = () => null;
