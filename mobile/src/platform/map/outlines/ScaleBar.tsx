import { View } from 'react-native';
import { Text } from '@/design-system';
import { roundDistance } from './roundDistance';

const LONGEST = 110;

export function ScaleBar({ kmAPoint }: { kmAPoint: number }) {
  const { km, label } = roundDistance(kmAPoint * LONGEST);
  return (
    <View className="border-b-2 border-outline" style={{ width: km / kmAPoint }}>
      <Text variant="caption" numberOfLines={1} style={{ fontSize: 10 }}>
        {label}
      </Text>
    </View>
  );
}
