import { View } from 'react-native';
import { useRequests } from '@/api/calendarQueries';
import { ACCENT_FILL, joinClasses, Text } from '@/design-system';

/** Sits on the corner of its parent, whose label should give the count. */
export function CornerCount({ count = 0, className }: { count?: number; className: string }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      style={{ pointerEvents: 'none' }}
      className={joinClasses(
        'absolute h-[18px] min-w-[18px] items-center justify-center rounded-full px-1',
        ACCENT_FILL,
        className,
      )}
    >
      <Text variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

/** For the Calendar tab's icon. */
export function RequestCount() {
  return <CornerCount count={useRequests().data?.count} className="-right-2.5 -top-1.5" />;
}
