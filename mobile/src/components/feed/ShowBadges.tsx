import { marksOf, type ShowMark, type ShowState } from '@contract/showWords';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Badge, joinClasses, type Tone } from '@/design-system';
import { useNow } from '@/hooks/useNow';

export const MARK_TONES: Record<ShowMark, Tone> = {
  Hidden: 'violet',
  Cancelled: 'danger',
  'Sold out': 'warning',
  'On now': 'accent',
};

export function ShowBadges({ show, className }: { show: ShowState; className?: string }) {
  const marks = useNow(useShallow((now) => marksOf(show, now)));
  if (marks.length === 0) return null;
  return (
    <View className={joinClasses('flex-row flex-wrap gap-1', className)}>
      {marks.map((mark) => (
        <Badge key={mark} label={mark} tone={MARK_TONES[mark]} />
      ))}
    </View>
  );
}
