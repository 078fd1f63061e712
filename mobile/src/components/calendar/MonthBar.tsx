import { shiftMonth } from '@contract/calendars';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { RoundButton, Text } from '@/design-system';
import { sayMonth } from './monthLayout';
import type { MonthPages } from './useMonthPages';

export function MonthBar({ month, turnTo }: Pick<MonthPages, 'month' | 'turnTo'>) {
  const turn = (step: number) => {
    const next = shiftMonth(month, step);
    turnTo(next);
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(sayMonth(next));
  };
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="section" aria-live="polite" className="flex-1">
        {sayMonth(month)}
      </Text>
      <RoundButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
      <RoundButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
    </View>
  );
}
