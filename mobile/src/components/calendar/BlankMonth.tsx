import { monthOf, shiftMonth } from '@contract/calendars';
import { BlankState } from '@/design-system';
import type { MonthPages } from './useMonthPages';

export function BlankMonth({ month, tonight, turnTo, onPost }: MonthPages & { onPost?: () => void }) {
  if (month < monthOf(tonight)) {
    return (
      <BlankState
        icon="calendar"
        title="No shows that month"
        action={{ label: 'Back to this month', onPress: () => turnTo(undefined) }}
      />
    );
  }
  if (!onPost) {
    return (
      <BlankState
        icon="calendar"
        title="Nothing announced yet"
        message="New shows appear here as soon as they are posted."
        action={{ label: 'Try the month after', onPress: () => turnTo(shiftMonth(month, 1)) }}
      />
    );
  }
  return (
    <BlankState
      icon="calendar"
      title="Nothing booked yet"
      message="Post on any night, or bring in the calendar or spreadsheet that you already keep."
      action={{ label: 'Post a show', onPress: onPost }}
    />
  );
}
