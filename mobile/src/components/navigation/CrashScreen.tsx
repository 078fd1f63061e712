import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { BlankState, ThemeScope } from '@/design-system';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeScope>
      <View className="flex-1 justify-center bg-page">
        <BlankState
          icon="zap-off"
          title="Something broke"
          message="The app hit a fault of its own. Your account and your shows are safe."
          action={{ label: 'Retry', onPress: retry }}
        />
      </View>
    </ThemeScope>
  );
}
