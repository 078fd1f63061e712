import { View } from 'react-native';
import { Icon, joinClasses } from '@/design-system';

const ROW_WIDTHS = ['w-12', 'w-8', 'w-10', 'w-6', 'w-11'];
const WEEKS = [
  ['bg-chip', 'bg-violet', 'bg-chip', 'bg-accent'],
  ['bg-info', 'bg-chip', 'bg-warning', 'bg-violet'],
  ['bg-chip', 'bg-accent', 'bg-danger', 'bg-info'],
];

/** A sheet's rows becoming a month of flyers. */
export function BringArt() {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-4 pt-2">
      <View className="gap-2.5 rounded-control border border-line bg-raised p-3.5">
        {ROW_WIDTHS.map((width) => (
          <View key={width} className="flex-row gap-1.5">
            <View className="h-1.5 w-4 rounded-full bg-accent-ink" />
            <View className={joinClasses('h-1.5 rounded-full bg-outline', width)} />
          </View>
        ))}
      </View>
      <Icon name="arrow-right" tone="muted" />
      <View className="gap-1">
        {WEEKS.map((days, week) => (
          <View key={week} className="flex-row gap-1">
            {days.map((fill, day) => (
              <View key={day} className={joinClasses('h-8 w-6 rounded', fill)} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
