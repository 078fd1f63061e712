import { View } from 'react-native';
import { Skeleton } from '@/design-system';
import { CARD_BOX, CARD_FLYER } from './ShowCard';

export function CardSkeletons({ count, hasHeading }: { count: number; hasHeading?: boolean }) {
  return (
    <View accessible role="progressbar" aria-label="Loading shows" tabIndex={0} className="px-5">
      {hasHeading && <Skeleton className="mb-2.5 mt-4 h-5 w-28" />}
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={CARD_BOX}>
          <Skeleton className={CARD_FLYER} />
          <View className="flex-1 justify-center gap-2.5">
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-5 w-5/6" />
            <Skeleton className="h-3 w-2/3" />
            <Skeleton className="h-3 w-1/3" />
          </View>
        </View>
      ))}
    </View>
  );
}
