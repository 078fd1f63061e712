import { RefreshControl } from 'react-native';
import { usePalette } from '@/design-system';

/** A list's `refreshControl`, in the theme's colours. */
export function usePullControl(isRefreshing: boolean, onRefresh: () => void) {
  const { accentInk, raised } = usePalette();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={accentInk}
      colors={[accentInk]}
      progressBackgroundColor={raised}
    />
  );
}
