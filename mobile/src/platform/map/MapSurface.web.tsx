import { type ComponentType, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { Text } from '@/design-system';
import type { MapSurfaceProps } from './surface';

/** The outlines outweigh the rest of the app, so they are fetched when the first map is shown. */
export function MapSurface(props: MapSurfaceProps) {
  const isOnline = useIsOnline();
  const [code, setCode] = useState<{ OutlineMap: ComponentType<MapSurfaceProps> } | 'failed'>();
  useEffect(() => {
    import('./outlines/OutlineMap').then(setCode, () => setCode('failed'));
  }, [isOnline]);

  if (typeof code === 'object') return <code.OutlineMap {...props} />;
  return (
    <View className="absolute inset-0 items-center justify-center bg-chip px-8">
      {code === 'failed' && <Text className="text-center">The map loads once you are back online.</Text>}
    </View>
  );
}
