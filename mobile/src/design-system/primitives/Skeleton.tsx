import { useEffect, useState } from 'react';
import { Animated, Platform, View, type ViewProps } from 'react-native';
import { joinClasses } from '../recipes';
import { usePalette } from '../theme';

/** A pulsing block that holds the place of something loading. Its classes give the size and the corners. */
export function Skeleton({ className, style }: Pick<ViewProps, 'className' | 'style'>) {
  const palette = usePalette();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1600,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase]);
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <View
      aria-hidden
      style={style}
      className={joinClasses(
        'overflow-hidden',
        !className?.includes('rounded') && 'rounded-media',
        className,
      )}
    >
      <Animated.View style={{ flex: 1, opacity, backgroundColor: palette.chip }} />
    </View>
  );
}
