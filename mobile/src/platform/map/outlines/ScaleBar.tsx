import { View } from 'react-native';
import { Text } from '@/design-system';
import { READS_MILES } from '@/utils/readerWords';

const LONGEST = 90;
const [LARGE, SMALL] = READS_MILES
  ? [
      { unit: 'mi', km: 1.609 },
      { unit: 'ft', km: 0.000305 },
    ]
  : [
      { unit: 'km', km: 1 },
      { unit: 'm', km: 0.001 },
    ];

export function ScaleBar({ kmAPoint }: { kmAPoint: number }) {
  const { unit, km } = kmAPoint * LONGEST >= LARGE.km ? LARGE : SMALL;
  const most = (kmAPoint * LONGEST) / km;
  const power = 10 ** Math.floor(Math.log10(most));
  const figure = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return (
    <View className="border-b-2 border-outline" style={{ width: (LONGEST * figure) / most }}>
      <Text variant="caption" numberOfLines={1} style={{ fontSize: 10 }}>
        {figure} {unit}
      </Text>
    </View>
  );
}
